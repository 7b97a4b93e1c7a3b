const appConfig = require('./app.config');

// Crashlytics' build phase uploads debug symbols, and fails an iOS build that has no Firebase file.
const WITHOUT_SYMBOL_UPLOAD = {
  '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } },
};

module.exports = {
  dependencies: appConfig.ios.googleServicesFile ? {} : WITHOUT_SYMBOL_UPLOAD,
};
