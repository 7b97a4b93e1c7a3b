import { useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { createComposerSchema } from '../data/sharingSchemas';
import {
  applyChanges,
  getChangedValues,
  getDefaultValues,
  getLinkValues,
  restoreDraftValues,
} from '../utils/composerValues';
import { generatePin } from '../utils/pin';
import { useDraft } from './useDraft';
import { useValidatedForm } from './useValidatedForm';

/** The composer's form: for a new link, optionally for `sitterId`, or for editing `link`. */
export function useComposerForm({ guide, link, sitterId, now }) {
  const { getRandomBytes } = useServices();
  const draft = useDraft(link ? `shareLink.${link.id}` : 'shareLink.new');
  const [hasRestoredDraft, setHasRestoredDraft] = useState(Boolean(draft.initialValue));

  const presetValues = sitterId ? { sitterId } : {};
  const [savedValues] = useState(() => ({
    ...(link ? getLinkValues(link, guide) : getDefaultValues(guide)),
    ...presetValues,
  }));
  const initialValues = draft.initialValue
    ? restoreDraftValues({ ...savedValues, ...draft.initialValue }, guide, now)
    : savedValues;
  const form = useValidatedForm(createComposerSchema({ canKeepPin: Boolean(link?.hasPin) }), {
    ...initialValues,
    ...presetValues,
  });

  // Only changed fields are stored, so a draft does not hide a child who is added later.
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          const changes = getChangedValues(savedValues, values);
          return Object.keys(changes).length > 0 ? draft.saveDraft(changes) : draft.discardDraft();
        },
      }),
    [subscribe, draft, savedValues],
  );

  function changeValues(changes) {
    const values = form.getValues();
    const suggestPin = (options) => generatePin(options, getRandomBytes);
    const nextValues = applyChanges(values, changes, { link, now, suggestPin });
    for (const [field, value] of Object.entries(getChangedValues(values, nextValues))) {
      form.setValue(field, value, { shouldValidate: form.getFieldState(field).invalid });
    }
  }

  function resetValues() {
    form.reset(savedValues);
    draft.discardDraft();
    setHasRestoredDraft(false);
  }

  return { form, changeValues, resetValues, hasRestoredDraft, discardDraft: draft.discardDraft };
}
