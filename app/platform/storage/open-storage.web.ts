import { createMMKV } from 'react-native-mmkv';
import { createEvictingStorage } from './evicting-storage';
import { createMmkvStorage, type Storage } from './storage';

/** On the web MMKV is localStorage: about 5 MB, shared by all tabs. */
export function openStorage(id: string): Storage {
  return {
    ...createEvictingStorage(createMmkvStorage(createMMKV({ id }))),
    subscribeToOtherTabs(prefix, listener) {
      const handleStorageEvent = ({ key }: StorageEvent): void => {
        // MMKV puts its own id in front of each key.
        if (key?.includes(prefix)) listener(key.slice(key.indexOf(prefix)));
      };
      window.addEventListener('storage', handleStorageEvent);
      return () => window.removeEventListener('storage', handleStorageEvent);
    },
  };
}
