import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { useRecordEditor } from './useRecordEditor';
import { useValidatedForm } from './useValidatedForm';

/** Returns `resource` with `defaults` as the form's empty values, so they never count as edits. */
function applyDefaults(resource, defaults) {
  function toFormValues(record) {
    const entries = Object.entries(defaults).map(([name, value]) => [name, record[name] ?? value]);
    return resource.toFormValues({ ...record, ...Object.fromEntries(entries) });
  }
  return { ...resource, toFormValues };
}

/**
 * The form of one record: validated by the resource's schema, kept as a draft on every change and
 * saved through the outbox. `editorOptions` go to useRecordEditor.
 */
export function useRecordForm({ resource, recordId, guide, ...editorOptions }) {
  const { getRegionDefaults, haptics } = useServices();
  const { showError } = useToast();
  const [resourceWithDefaults] = useState(() =>
    applyDefaults(resource, resource.getDefaults({ guide, region: getRegionDefaults() })),
  );
  const editor = useRecordEditor(resourceWithDefaults, recordId, editorOptions);
  const [hasRestoredDraft, setHasRestoredDraft] = useState(editor.hasRestoredDraft);
  const [draftPhotoUri, setDraftPhotoUri] = useState(editor.getDraftPhotoUri);
  const form = useValidatedForm(resource.formSchema, editor.initialFormValues);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => editor.saveDraft(values),
      }),
    [editor, form],
  );

  /** Keeps the photo at `uri` in a new record's draft. A null `uri` removes it. */
  async function setDraftPhoto(uri) {
    await editor.setDraftPhoto(uri);
    setDraftPhotoUri(editor.getDraftPhotoUri());
  }

  function discardDraft() {
    form.reset(editor.savedFormValues);
    editor.discardDraft();
    setDraftPhotoUri(undefined);
    setHasRestoredDraft(false);
  }

  /** Validates and saves, then calls `onSaved`. Otherwise the form keeps its values. */
  function submit(onSaved) {
    async function save(values) {
      await editor.save(values);
      setHasRestoredDraft(false);
      haptics.succeed();
      await onSaved();
    }
    // Focusing an invalid field scrolls to it only if it does not have the focus already.
    Keyboard.dismiss();
    return form
      .handleSubmit(save, () => haptics.warn())()
      .catch((error) => showError(error));
  }

  return {
    form,
    recordId: editor.recordId,
    hasDraft: editor.hasDraft,
    hasRestoredDraft,
    draftPhotoUri,
    setDraftPhoto,
    discardDraft,
    submit,
  };
}
