import type * as phone from './storage-events';

export const watchStorage: typeof phone.watchStorage = (onChange) =>
  addEventListener('storage', ({ key, newValue }) => key !== null && onChange(key, newValue));
