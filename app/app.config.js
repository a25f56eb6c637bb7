const { version } = require('../package.json');

const identifier = 'com.example.timesheet';
const mark = { image: './assets/icon-foreground.png', ground: '#2C68EB' };

// The stores want a higher number for each upload: 1.2.3 is 1020300, and BUILD counts further uploads of one version.
const buildNumber = [...version.split('.'), process.env.BUILD ?? '0'].reduce(
  (sum, part) => sum * 100 + parseInt(part),
  0,
);

module.exports = {
  name: 'Timesheet',
  slug: 'timesheet-project-accounting',
  scheme: 'timesheet',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: identifier,
    buildNumber: String(buildNumber),
    supportsTablet: true,
    infoPlist: { NSLocalNetworkUsageDescription: "To reach your firm's Timesheet server on the office network." },
  },
  locales: {
    tr: { ios: { NSLocalNetworkUsageDescription: 'Firmanızın ofis ağındaki Timesheet sunucusuna ulaşmak için.' } },
  },
  android: {
    package: identifier,
    versionCode: buildNumber,
    adaptiveIcon: { foregroundImage: mark.image, backgroundColor: mark.ground },
    // The offline cache holds wages, so it stays out of the phone's cloud backup.
    allowBackup: false,
    // Expo's template and its file system module ask for these. Exports stay in the app's own cache.
    blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { output: 'single' },
  plugins: [
    'expo-font',
    'expo-localization',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: mark.image, imageWidth: 240, backgroundColor: mark.ground }],
    // Built with Xcode 27, an app without a scene manifest is ended at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  ],
  extra: {
    apiUrl: process.env.API_URL || undefined,
    bugsnag: {
      apiKey: process.env.BUGSNAG_API_KEY || undefined,
      notifyUrl: process.env.BUGSNAG_NOTIFY_URL || undefined,
    },
  },
};
