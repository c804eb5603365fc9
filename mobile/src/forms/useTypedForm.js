import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';
import { useFeedback } from '../context/FeedbackContext';
import { useOneAtATime } from '../hooks/useOneAtATime';
import { draftOf, previewOf, textsOf } from './formValues';

// A form over `schema`. Its text is read through `fields`, then by `prepare`, then checked, and
// `onSubmit` gets the clean result. Whatever `onSubmit` throws becomes `failure`, and what was
// typed stays.
export function useTypedForm({
  fields = {},
  initial,
  schema,
  prepare = (draft) => draft,
  currency,
  onSubmit,
}) {
  const [defaultValues] = useState(() => textsOf(fields, initial, currency));
  const form = useForm({
    defaultValues,
    resolver: zodResolver(
      z.preprocess((texts) => prepare(draftOf(fields, texts, currency)), schema),
    ),
  });
  const [failure, setFailure] = useState(null);
  const [busy, setBusy] = useState(false);
  const { dismissToast } = useFeedback();
  const alone = useOneAtATime();
  const tried = useRef(false);

  // Some rules span fields, so after a first try every change checks the whole form again.
  const recheck = useCallback(() => {
    setFailure(null);
    if (tried.current) form.trigger();
  }, [form]);
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: recheck }),
    [form, recheck],
  );

  async function submit() {
    tried.current = true;
    // An earlier “saved” would cover this form's own message.
    dismissToast();
    setFailure(null);
    setBusy(true);
    try {
      await form.handleSubmit(onSubmit)();
    } catch (error) {
      setFailure(error.message);
    } finally {
      setBusy(false);
    }
  }

  function reset() {
    tried.current = false;
    form.reset();
  }

  const preview = (texts) => prepare(previewOf(fields, texts, currency));
  return { form, submit: () => alone(submit), reset, recheck, busy, failure, preview };
}

// The form's values as they stand, for live totals. Mistyped numbers count as zero.
export function usePreview({ form, preview }) {
  return preview(useWatch({ control: form.control }));
}
