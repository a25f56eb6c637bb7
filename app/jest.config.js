const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['.node.test.ts'],
  globalSetup: '<rootDir>/testing/start-server.js',
  globalTeardown: '<rootDir>/testing/stop-server.js',
  setupFiles: ['<rootDir>/testing/device.js'],
  setupFilesAfterEnv: ['<rootDir>/testing/each-test.js'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // There is no XMLHttpRequest here, so requests reach the real server through Node.
    '^axios$': '<rootDir>/../node_modules/axios/dist/node/axios.cjs',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!.*(react-native|expo|navigation|gifted-charts|bugsnag))',
    '/Renderer/implementations/',
  ],
});

// Keeps Node's own fetch, which the tests' API client uses.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// `each-test.js` unmounts the app.
process.env.RNTL_SKIP_AUTO_CLEANUP = '1';

module.exports = { projects: [project('ios'), project('android')], testTimeout: 90_000 };
