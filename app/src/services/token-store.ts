import * as SecureStore from 'expo-secure-store';

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

export const tokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync('token'),
  write: (token) => SecureStore.setItemAsync('token', token),
  clear: () => SecureStore.deleteItemAsync('token'),
};
