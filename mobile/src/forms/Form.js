import { createContext, useContext, useLayoutEffect, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

const EditorContext = createContext(null);

// The editor of the Form around the caller, as it was made.
export const useEditor = () => useContext(EditorContext);

// Gives its fields an `editor` from useTypedForm. The form library's own state lives here, so that
// its changes redraw nothing but the fields that listen.
export default function Form({ editor, children }) {
  const [first] = useState(editor);
  const { form, changed } = first;
  useForm({ formControl: form });
  useLayoutEffect(
    () => form.subscribe({ formState: { values: true }, callback: changed }),
    [form, changed],
  );
  return (
    <EditorContext value={first}>
      <FormProvider {...form}>{children}</FormProvider>
    </EditorContext>
  );
}
