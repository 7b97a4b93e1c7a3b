const APP_IDENTIFIER = 'app.backsoon';
const BRAND_COLOR = '#C23553';

// Paths of the Firebase project's files. Without them the app reports no crashes.
const googleServicesJson = process.env.GOOGLE_SERVICES_JSON;
const googleServicesPlist = process.env.GOOGLE_SERVICES_PLIST;
const isFirebaseConfigured = Boolean(googleServicesJson && googleServicesPlist);

// Android would start Firebase from its file alone, and crash without the Crashlytics plugin.
if (!isFirebaseConfigured && (googleServicesJson || googleServicesPlist)) {
  throw new Error('Set both GOOGLE_SERVICES_JSON and GOOGLE_SERVICES_PLIST, or neither.');
}

const FIREBASE_PLUGINS = [
  // With Swift Package Manager, Crashlytics 26.4 looks for the plist in the wrong directory and
  // fails the build: https://github.com/invertase/react-native-firebase/issues/9304
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];

const PLUGINS = [
  // The Firebase packages are linked in every build, and require dynamic frameworks on iOS.
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
  [
    'expo-contacts',
    { contactsPermission: 'Backsoon copies the name and phone number of the sitter you pick.' },
  ],
  [
    'expo-image-picker',
    {
      photosPermission: 'Backsoon puts the photo you pick on your child’s care card.',
      cameraPermission: false,
      microphonePermission: false,
    },
  ],
  ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-splash-screen',
    {
      image: './assets/splash-icon.png',
      imageWidth: 160,
      backgroundColor: '#ECECFB',
      dark: { backgroundColor: '#14182A' },
    },
  ],
];

module.exports = {
  name: 'Backsoon',
  slug: 'backsoon',
  description: 'Everything your sitter needs, in one link.',
  version: '1.0.0',
  scheme: 'backsoon',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    googleServicesFile: googleServicesPlist,
  },
  android: {
    package: APP_IDENTIFIER,
    googleServicesFile: googleServicesJson,
    // The encrypted cache is useless without its key, and family data stays out of cloud backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
    // Libraries and the native template declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
    ],
  },
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  plugins: isFirebaseConfigured ? [...PLUGINS, ...FIREBASE_PLUGINS] : PLUGINS,
};
