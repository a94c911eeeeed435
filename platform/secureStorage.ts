import * as SecureStore from 'expo-secure-store';
import type { KeyValueStorage } from '../core/services/system';

// Readable while the phone is locked, for background sync. Not restored to another phone, which
// would then overwrite this phone's registration.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
