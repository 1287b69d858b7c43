import { getRandomBytes } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';
import { KEYCHAIN_OPTIONS } from '../secrets';
import { createMmkvStorage, type Storage } from './storage';

const ENCRYPTION_KEY_NAME = 'storage-encryption-key';

function getEncryptionKey(): string {
  const storedKey = SecureStore.getItem(ENCRYPTION_KEY_NAME, KEYCHAIN_OPTIONS);
  if (storedKey) return storedKey;
  // 24 bytes encode to the 32 characters that MMKV takes for AES-256.
  const newKey = btoa(String.fromCharCode(...getRandomBytes(24)));
  SecureStore.setItem(ENCRYPTION_KEY_NAME, newKey, KEYCHAIN_OPTIONS);
  return newKey;
}

/** MMKV, encrypted with a key from the system keystore. */
export function openStorage(id: string): Storage {
  return createMmkvStorage(
    createMMKV({
      id,
      encryptionKey: getEncryptionKey(),
      encryptionType: 'AES-256',
    }),
  );
}
