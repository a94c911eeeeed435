import type { AppStorage } from '../../core/services/system';

export function createMemoryStorage(initialItems: Record<string, string> = {}): AppStorage {
  const items = new Map(Object.entries(initialItems));
  return {
    getAllKeys: async () => [...items.keys()],
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => {
      items.set(key, value);
    },
    removeItem: async (key) => {
      items.delete(key);
    },
  };
}
