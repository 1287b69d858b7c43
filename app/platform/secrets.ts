import * as SecureStore from 'expo-secure-store';

/** The system keystore. Browsers have none. */
export interface Secrets {
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

// Background refresh runs while the phone is locked.
export const KEYCHAIN_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const keystoreSecrets: Secrets = {
  get: (name) => SecureStore.getItemAsync(name, KEYCHAIN_OPTIONS),
  set: (name, value) => SecureStore.setItemAsync(name, value, KEYCHAIN_OPTIONS),
  remove: (name) => SecureStore.deleteItemAsync(name, KEYCHAIN_OPTIONS),
};
