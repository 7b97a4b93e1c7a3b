import { useState } from 'react';

import { useAuthentication } from '../context/AuthenticationContext';
import { useServices } from '../context/ServicesContext';
import { openRecordEditor } from '../services/recordEditor';

/**
 * Opens a record for one form, once: mount it after the guide has loaded. Without `recordId`, a
 * collection gets a new record from `initialValues`. `draftName` separates two forms of one record.
 */
export function useRecordEditor(resource, recordId, { draftName, initialValues } = {}) {
  const { outbox, drafts, photoFiles } = useAuthentication().account;
  const { createId } = useServices();
  const [editor] = useState(() =>
    openRecordEditor({ outbox, drafts, photoFiles, createId }, resource, {
      recordId,
      draftName,
      initialValues,
    }),
  );
  return editor;
}
