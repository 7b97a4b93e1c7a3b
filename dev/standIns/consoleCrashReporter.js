export const consoleCrashReporter = {
  setUserId() {},
  // Not a warning, which would cover the screen in Expo Go each time a request is refused.
  recordError: (error) => console.log('Crash report:', error),
};
