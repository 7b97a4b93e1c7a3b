import { useSyncExternalStore } from 'react';

import { useAuthentication } from '../context/AuthenticationContext';

const DRAFT_NAME = 'deferredSubjectIdsByLinkId';

/** Tracks the children and pets that were selected for a link, but left off it as not synced yet. */
export function useDeferredSubjects() {
  const { drafts } = useAuthentication().account;
  const deferredIdsByLinkId = useSyncExternalStore(drafts.subscribe, () => drafts.get(DRAFT_NAME));

  function deferSubjects(linkId, subjectIds) {
    if (subjectIds.length > 0) {
      const storedIds = drafts.get(DRAFT_NAME) ?? {};
      const linkSubjectIds = [...(storedIds[linkId] ?? []), ...subjectIds];
      drafts.save(DRAFT_NAME, { ...storedIds, [linkId]: linkSubjectIds });
    }
  }

  return { deferredIdsByLinkId, deferSubjects };
}
