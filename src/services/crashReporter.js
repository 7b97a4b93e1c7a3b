import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

import { ignoreError } from '../utils/ignoreError';

const SILENT_REPORTER = { setUserId() {}, recordError() {} };

export function createCrashReporter() {
  // A build without the Firebase project's files has no default app.
  if (getApps().length === 0) {
    return SILENT_REPORTER;
  }
  // This call also installs the handlers for uncaught errors and unhandled rejections.
  const crashlytics = getCrashlytics();

  return {
    setUserId(userId) {
      setUserId(crashlytics, userId ?? '').catch(ignoreError);
    },
    recordError(error) {
      recordError(crashlytics, error);
    },
  };
}
