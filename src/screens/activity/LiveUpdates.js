import { useExpiryReminders } from '../../hooks/useExpiryReminders';
import { useRefetchHints, useSessionChangeRefetch } from '../../hooks/useRefetchHints';

/** Mounted once above every screen. Draws nothing. */
export function LiveUpdates() {
  useRefetchHints();
  useSessionChangeRefetch();
  useExpiryReminders();
  return null;
}
