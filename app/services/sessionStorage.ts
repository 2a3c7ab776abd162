import * as SecureStore from 'expo-secure-store';

const SESSION_KEY = 'lugmark.v1.session';

export interface SessionStorage {
  readSession(): Promise<string | null>;
  writeSession(value: string): Promise<void>;
  deleteSession(): Promise<void>;
}

export const secureSessionStorage: SessionStorage = {
  readSession: () => SecureStore.getItemAsync(SESSION_KEY),
  writeSession: (value) =>
    SecureStore.setItemAsync(SESSION_KEY, value, {
      // By default, an iOS backup restores the token onto another phone.
      keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    }),
  deleteSession: () => SecureStore.deleteItemAsync(SESSION_KEY),
};
