import type { KeyValueStore } from '../sync/ports';

export type MemoryStorage = KeyValueStore & { items: Map<string, string>; quota: number; used(): number };

/** Behaves as a browser's does: it has a quota, in characters, and `multiSet` is not atomic. */
export function createMemoryStorage(entries: Record<string, string> = {}): MemoryStorage {
  const items = new Map(Object.entries(entries));
  const used = () => [...items].reduce((sum, [key, value]) => sum + key.length + value.length, 0);

  function set(key: string, value: string) {
    const growth = value.length - (items.get(key)?.length ?? -key.length);
    if (storage.quota < Infinity && growth > 0 && used() + growth > storage.quota)
      throw new Error('Quota exceeded');
    items.set(key, value);
  }

  const storage: MemoryStorage = {
    items,
    used,
    quota: Infinity,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => set(key, value),
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null] as const),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
  };
  return storage;
}
