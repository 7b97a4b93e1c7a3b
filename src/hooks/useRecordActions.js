import { useMemo } from 'react';

import { useAuthentication } from '../context/AuthenticationContext';
import { getDraftPrefix } from '../services/recordEditor';

/** Writes outside a form. `record` is the record as it is on screen. */
export function useRecordActions(resource) {
  const { outbox, drafts } = useAuthentication().account;
  return useMemo(
    () => ({
      createRecord: (values) => outbox.createRecord(resource, values),
      updateRecord: (record, changes) => outbox.updateRecord(resource, record, changes),
      async deleteRecord(record) {
        await outbox.deleteRecord(resource, record);
        await drafts.removeByPrefix(getDraftPrefix(resource, record.id));
      },
    }),
    [outbox, drafts, resource],
  );
}
