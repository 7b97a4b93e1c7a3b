import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useServices } from '../context/ServicesContext';
import { subscribeToRefetchHints } from '../services/refetchHints';
import { invalidateQueryKeys, SESSION_DEPENDENT_KEYS, sharingQueryKeys } from './sharingQueryKeys';
import { useApiCredentials } from './useApi';
import { guideQueryKey } from './useGuide';
import { useIsForeground } from './useIsForeground';
import { useIsOnline } from './useIsOnline';
import { useLiveStatus } from './useLiveStatus';

function getHintedQueryKeys({ topic, sessionId }) {
  switch (topic) {
    case 'entries':
      return [
        sessionId ? sharingQueryKeys.getLogEntries(sessionId) : sharingQueryKeys.logEntries,
        sharingQueryKeys.liveStatus,
      ];
    case 'guide':
      return [guideQueryKey, sharingQueryKeys.liveStatus];
    default:
      return SESSION_DEPENDENT_KEYS;
  }
}

/** Refetches as soon as the server pushes a hint. Polling continues underneath. */
export function useRefetchHints() {
  const queryClient = useQueryClient();
  const { createWebSocket } = useServices();
  const { apiBaseUrl, token } = useApiCredentials();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isForeground || !isOnline) {
      return undefined;
    }
    return subscribeToRefetchHints({ createWebSocket, apiBaseUrl, token }, (hint) =>
      invalidateQueryKeys(queryClient, getHintedQueryKeys(hint)),
    );
  }, [queryClient, createWebSocket, apiBaseUrl, token, isForeground, isOnline]);
}

/** Refetches links and history when a poll shows that a session has started or ended. */
export function useSessionChangeRefetch() {
  const queryClient = useQueryClient();
  const liveSessionIds = useLiveStatus()
    .data?.liveSessions.map((session) => session.id)
    .join();
  const previousIds = useRef(liveSessionIds);

  useEffect(() => {
    if (previousIds.current !== undefined && previousIds.current !== liveSessionIds) {
      invalidateQueryKeys(queryClient, [
        sharingQueryKeys.careSessions,
        sharingQueryKeys.shareLinks,
      ]);
    }
    previousIds.current = liveSessionIds;
  }, [queryClient, liveSessionIds]);
}
