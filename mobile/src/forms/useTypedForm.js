import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { createFormControl } from 'react-hook-form';
import * as z from 'zod';
import { useFeedback } from '../context/FeedbackContext';
import { useOneAtATime } from '../hooks/useOneAtATime';
import { draftOf, previewOf, textsOf } from './formValues';

// `latest` is a ref to the form's description.
function createEditor(latest) {
  const read = (convert, texts) => {
    const { fields = {}, prepare = (draft) => draft, currency } = latest.current;
    return prepare(convert(fields, texts, currency));
  };
  const { fields = {}, initial, currency } = latest.current;
  const defaultValues = textsOf(fields, initial, currency);
  const untouched = JSON.stringify(defaultValues);
  const schemaOf = () => z.preprocess((texts) => read(draftOf, texts), latest.current.schemaOf());
  const form = createFormControl({
    defaultValues,
    resolver: (...args) => zodResolver(schemaOf())(...args),
  }).formControl;

  const listeners = new Set();
  let preview;
  return {
    form,
    check: () => schemaOf().safeParse(form.getValues()),
    // The form's values as they stand, read once for each change. Mistyped numbers count as zero.
    preview: () => (preview ??= read(previewOf, form.getValues())),
    // The library's own isDirty takes a choice that is still unmade for a change.
    isChanged: () => JSON.stringify(form.getValues()) !== untouched,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    changed() {
      preview = undefined;
      for (const listener of listeners) listener();
    },
  };
}

// A form over `schema`, to be drawn inside a Form. Its text is read through `fields`, then by
// `prepare`, then checked, and `onSubmit` gets the clean result. Whatever `onSubmit` throws becomes
// `failure`, and what was typed stays. Typing does not redraw the caller: each part of the form
// listens for what it shows. The library's own submit redraws every field, so a `direct` form, which
// shows no wait, uses it only to show errors.
export function useTypedForm({ schema, schemaOf = () => schema, ...description }) {
  const latest = useRef(null);
  latest.current = { ...description, schemaOf };
  const [editor] = useState(() => createEditor(latest));
  const { form } = editor;
  const [failure, setFailure] = useState(null);
  const { dismissToast } = useFeedback();
  const alone = useOneAtATime();
  const tried = useRef(false);

  // Some rules span fields, so after a first try every change checks the whole form again.
  useEffect(
    () =>
      editor.subscribe(() => {
        if (!tried.current) return;
        setFailure(null);
        form.trigger();
      }),
    [editor, form],
  );

  async function submit() {
    tried.current = true;
    // An earlier “saved” would cover this form's own message.
    dismissToast();
    setFailure(null);
    try {
      const checked = description.direct && editor.check();
      if (checked?.success) await description.onSubmit(checked.data);
      else await form.handleSubmit(description.onSubmit)();
    } catch (error) {
      setFailure(error.message);
    }
  }

  function reset() {
    tried.current = false;
    form.reset();
  }

  return { ...editor, submit: () => alone(submit), reset, failure };
}

export const useIsChanged = ({ subscribe, isChanged }) =>
  useSyncExternalStore(subscribe, isChanged);

// What `select` makes of the form's values as they stand, or else all of them. The caller is drawn
// again only when that changes.
export function usePreview({ subscribe, preview }, select) {
  const last = useRef(null);
  return useSyncExternalStore(subscribe, () => {
    if (!select) return preview();
    const value = select(preview());
    const key = JSON.stringify(value);
    if (!last.current || last.current.key !== key) last.current = { key, value };
    return last.current.value;
  });
}
