import { useExpiryReminders } from '../../hooks/useExpiryReminders';
import { useGuide } from '../../hooks/useGuide';
import { useRefetchHints, useSessionChangeRefetch } from '../../hooks/useRefetchHints';

/** Mounted once above every screen. Draws nothing. */
export function LiveUpdates() {
  useGuide({ isPolled: true });
  useRefetchHints();
  useSessionChangeRefetch();
  useExpiryReminders();
  return null;
}
