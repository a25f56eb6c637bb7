// Stands in for the phone's native modules. The server is the real one.
require('react-native-gesture-handler/jestSetup');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
// The preset's dialog never says that it has shown.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createElement, useEffect, useEffectEvent } = require('react');
  function Modal(props) {
    const show = useEffectEvent(() => {
      const title = props['aria-label'];
      Modal.shown(title);
      props.onShow?.();
      return () => void Modal.closed(title);
    });
    useEffect(() => (props.visible ? show() : undefined), [props.visible]);
    return props.visible ? createElement('Modal', props) : null;
  }
  Object.assign(Modal, { shown: jest.fn(), closed: jest.fn() });
  return { __esModule: true, default: Modal };
});
jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));

jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: { expoConfig: { version: 'test', extra: { apiUrl: `${process.env.STAND_IN}/api` } } },
}));

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});
