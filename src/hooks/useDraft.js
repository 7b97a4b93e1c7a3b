import { useMemo } from 'react';

import { useAuthentication } from '../context/AuthenticationContext';

/** Keeps any JSON value under `name`, across screens and restarts, until it is discarded. */
export function useDraft(name) {
  const { drafts } = useAuthentication().account;
  return useMemo(
    () => ({
      initialValue: drafts.get(name),
      saveDraft: (value) => drafts.save(name, value),
      discardDraft: () => drafts.remove(name),
    }),
    [drafts, name],
  );
}
