import * as SecureStore from 'expo-secure-store';

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
  /** Calls back when another window of the app may have changed the token. Gives a way to stop. */
  watch(onChange: () => void): () => void;
}

export const tokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync('token'),
  write: (token) => SecureStore.setItemAsync('token', token),
  clear: () => SecureStore.deleteItemAsync('token'),
  watch: () => () => undefined,
};
