import { MB } from '@fernleaf/contract';

/** AsyncStorage with Android's limits: 6 MB in all, and no reading back a value of over 2 MB. */
export function createStorage() {
  const values = new Map();
  const usedBytes = () => [...values.values()].reduce((sum, value) => sum + value.length, 0);

  function read(key) {
    if (values.get(key)?.length > 2 * MB) throw new Error('Row too big to fit into CursorWindow');
    return values.get(key)?.toString() ?? null;
  }

  const storage = {
    capacity: 6 * MB,
    values,
    dump: () => [...values.values()].join('\n'),
    getItem: async key => read(key),
    getAllKeys: async () => [...values.keys()].sort(),
    multiGet: async keys => keys.map(key => [key, read(key)]),
    multiRemove: async keys => keys.forEach(key => values.delete(key)),
    async setItem(key, text) {
      const value = Buffer.from(text);
      const growth = value.length - (values.get(key)?.length ?? 0);
      if (usedBytes() + growth > storage.capacity) throw new Error('database or disk is full');
      values.set(key, value);
    },
  };
  return storage;
}

export function createSecureStorage() {
  const values = new Map();
  const secureStorage = {
    isLocked: false,
    async read(key) {
      if (secureStorage.isLocked) throw new Error('User interaction is not allowed');
      return values.get(key) ?? null;
    },
    write: async (key, value) => void values.set(key, value),
    remove: async key => void values.delete(key),
  };
  return secureStorage;
}
