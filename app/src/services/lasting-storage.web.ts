import type * as phone from './lasting-storage';

// Browsers offer this only over HTTPS and on localhost.
export const askForLastingStorage: typeof phone.askForLastingStorage = () =>
  void (navigator.storage as StorageManager | undefined)?.persist();
