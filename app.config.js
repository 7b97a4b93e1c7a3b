const APP_IDENTIFIER = 'app.backsoon';

// Paths of the Firebase project's files. Without them the app builds and reports no crashes.
const googleServicesJson = process.env.GOOGLE_SERVICES_JSON;
const googleServicesPlist = process.env.GOOGLE_SERVICES_PLIST;
const isFirebaseConfigured = Boolean(googleServicesJson && googleServicesPlist);

const firebasePlugins = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];

module.exports = {
  name: 'Backsoon',
  slug: 'backsoon',
  description: 'Everything your sitter needs, in one link.',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_IDENTIFIER, googleServicesFile: googleServicesPlist },
  android: { package: APP_IDENTIFIER, allowBackup: false, googleServicesFile: googleServicesJson },
  plugins: isFirebaseConfigured ? firebasePlugins : [],
};
