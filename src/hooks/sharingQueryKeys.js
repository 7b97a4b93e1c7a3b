/** Invalidating a key also invalidates every key that starts with it. */
export const sharingQueryKeys = {
  shareLinks: ['shareLinks'],
  liveStatus: ['liveStatus'],
  careSessions: ['careSessions'],
  pastSessions: ['careSessions', 'past'],
  getCareSession: (sessionId) => ['careSessions', 'detail', sessionId],
  getTimesheet: (sitterId) => ['careSessions', 'timesheet', sitterId],
  logEntries: ['logEntries'],
  getLogEntries: (sessionId) => ['logEntries', sessionId],
};

export const SESSION_DEPENDENT_KEYS = [
  sharingQueryKeys.liveStatus,
  sharingQueryKeys.careSessions,
  sharingQueryKeys.shareLinks,
];

/** Resolves once the queries that are on screen have refetched. */
export function invalidateQueryKeys(queryClient, queryKeys) {
  return Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}
