import type { KeyValueStorage } from '../../../mobile/src/platform/keyValueStorage';

export function createBrowserStorage(namespace: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(`${namespace}:${key}`),
    setItem: async (key, value) => localStorage.setItem(`${namespace}:${key}`, value),
    removeItem: async key => localStorage.removeItem(`${namespace}:${key}`),
  };
}
