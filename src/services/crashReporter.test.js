import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

import { createCrashReporter } from './crashReporter';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'crashlytics'),
  recordError: jest.fn(),
  setUserId: jest.fn(async () => null),
}));

beforeEach(() => {
  jest.clearAllMocks();
  getApps.mockReturnValue([{ name: '[DEFAULT]' }]);
});

test('without a Firebase project, reports are dropped', () => {
  getApps.mockReturnValue([]);
  const crashReporter = createCrashReporter();
  crashReporter.setUserId('ana');
  crashReporter.recordError(new Error('Failed'));

  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});

test('errors go to Crashlytics', () => {
  const error = new Error('Failed');
  createCrashReporter().recordError(error);

  expect(recordError).toHaveBeenCalledWith('crashlytics', error);
});

test('signing out clears the user id', () => {
  createCrashReporter().setUserId(null);

  expect(setUserId).toHaveBeenCalledWith('crashlytics', '');
});
