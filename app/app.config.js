module.exports = {
  name: 'Timesheet',
  slug: 'timesheet-project-accounting',
  scheme: 'timesheet',
  version: require('../package.json').version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'com.example.timesheet', supportsTablet: true },
  // The offline cache holds wages, so it stays out of the phone's cloud backup.
  android: { package: 'com.example.timesheet', allowBackup: false },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: ['expo-font', 'expo-localization', 'expo-secure-store', '@react-native-community/datetimepicker'],
  extra: {
    apiUrl: process.env.API_URL || undefined,
    bugsnag: {
      apiKey: process.env.BUGSNAG_API_KEY || undefined,
      notifyUrl: process.env.BUGSNAG_NOTIFY_URL || undefined,
    },
  },
};
