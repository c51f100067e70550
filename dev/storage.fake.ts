import type { KeyValueStorage } from '../src/utils/device/services';

export function createMemoryStorage(initialItems: Record<string, string> = {}): KeyValueStorage {
  const items = new Map(Object.entries(initialItems));
  return {
    getItem: async key => items.get(key) ?? null,
    getMany: async keys => Object.fromEntries(keys.map(key => [key, items.get(key) ?? null])),
    getAllKeys: async () => [...items.keys()],
    setItem: async (key, value) => {
      items.set(key, value);
    },
    removeItem: async key => {
      items.delete(key);
    },
  };
}
