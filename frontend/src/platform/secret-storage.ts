import * as SecureStore from 'expo-secure-store';

// Readable while the phone is locked, which is when background refreshes run.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secretStorage = {
  getItem: (key: string): Promise<string | null> =>
    SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key: string, value: string): Promise<void> =>
    SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key: string): Promise<void> =>
    SecureStore.deleteItemAsync(key, OPTIONS),
};
