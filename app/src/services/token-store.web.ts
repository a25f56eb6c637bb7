import type { TokenStore } from './token-store';

export const tokenStore: TokenStore = {
  read: async () => localStorage.getItem('token'),
  write: async (token) => localStorage.setItem('token', token),
  clear: async () => localStorage.removeItem('token'),
  watch(onChange) {
    window.addEventListener('storage', onChange);
    return () => window.removeEventListener('storage', onChange);
  },
};
