import * as SecureStore from 'expo-secure-store';

// Never copied to a backup or to another phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Small values in the Keychain or Keystore. Keys hold letters, digits, `.`, `-` and `_`. */
export const secureStorage = {
  read: (key: string): Promise<string | null> => SecureStore.getItemAsync(key, options),
  write: (key: string, value: string): Promise<void> => SecureStore.setItemAsync(key, value, options),
  remove: (key: string): Promise<void> => SecureStore.deleteItemAsync(key, options),
};
