import { useSyncExternalStore } from 'react';

import { useAuthentication } from '../context/AuthenticationContext';
import { useDraft } from './useDraft';

const DRAFT_PREFIX = 'note.';

export function useNoteDraft(sessionId) {
  return useDraft(DRAFT_PREFIX + sessionId);
}

/** Returns `{ sessionId, text }` for every parent note that is typed and not sent. */
export function useNoteDrafts() {
  const { drafts } = useAuthentication().account;
  return [...useSyncExternalStore(drafts.subscribe, drafts.getAll)]
    .filter(([name]) => name.startsWith(DRAFT_PREFIX))
    .map(([name, text]) => ({ sessionId: name.slice(DRAFT_PREFIX.length), text }));
}
