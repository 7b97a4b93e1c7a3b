import { onlineManager } from '@tanstack/react-query';

/** Reports a new Error that names only the route pattern, the status and the code. */
export function reportApiError(crashReporter, { route, status, code }) {
  // A failure without a connection, and a version conflict, are both normal operation.
  if (onlineManager.isOnline() && code !== 'version_conflict') {
    crashReporter.recordError(new Error(`${route} failed with status ${status} (${code})`));
  }
}
