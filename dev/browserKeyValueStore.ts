import type {KeyValueStore} from '../services/types';

export function createBrowserKeyValueStore(storageName: string): KeyValueStore {
  const getScopedKey = (key: string): string => `${storageName}:${key}`;
  return {
    getItem: async key => localStorage.getItem(getScopedKey(key)),
    setItem: async (key, value) =>
      localStorage.setItem(getScopedKey(key), value),
    removeItem: async key => localStorage.removeItem(getScopedKey(key)),
  };
}
