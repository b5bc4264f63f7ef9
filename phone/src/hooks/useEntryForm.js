import { entryForm, entryToForm, previewEntry, thirdFigure } from '@fueltoll/core';
import { useState } from 'react';
import useCheckedForm from './useCheckedForm';

/**
 * The form of a log entry, or of a new one, with a `preview` of it among the `others`.
 * `typeFigure` sets the amount, unit price or total, and `workedOut` names the one that followed.
 */
export default function useEntryForm(entry, others) {
  const form = useCheckedForm(entryForm, entryToForm(entry));
  const [workedOut, setWorkedOut] = useState(null);
  const { isDirty, isSubmitted } = form.formState;
  const set = (name, text) =>
    form.setValue(name, text, { shouldDirty: true, shouldValidate: isSubmitted });

  function typeFigure(name, text) {
    set(name, text);
    const third = thirdFigure(form.getValues(), name, workedOut);
    if (third) set(third.name, third.text);
    setWorkedOut(third?.name);
  }

  const preview = previewEntry(others, form.watch());
  return { form, changed: isDirty, preview, workedOut, typeFigure };
}
