import * as SecureStore from 'expo-secure-store';

const SESSION_KEY = 'lugmark.v1.session';

export interface SessionStorage {
  readSession(): Promise<string | null>;
  writeSession(value: string): Promise<void>;
  deleteSession(): Promise<void>;
}

export const secureSessionStorage: SessionStorage = {
  readSession: () => SecureStore.getItemAsync(SESSION_KEY),
  writeSession: (value) => SecureStore.setItemAsync(SESSION_KEY, value),
  deleteSession: () => SecureStore.deleteItemAsync(SESSION_KEY),
};
