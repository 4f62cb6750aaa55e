import type { KeyValueStorage } from '@/device/storage';

/** Raise it only together with a migration of the keys under the old number. */
const FORMAT_VERSION = 1;

/** The keys that begin alike, as if they were a storage of their own. */
export interface Shelf {
  within(name: string): Shelf;
  read(key: string): Promise<string | null>;
  readAll(): Promise<[key: string, text: string][]>;
  write(key: string, text: string): Promise<void>;
  remove(keys: string[]): Promise<void>;
  clear(): Promise<void>;
}

export function createShelf(
  storage: KeyValueStorage,
  prefix = `fernleaf/${FORMAT_VERSION}/`
): Shelf {
  async function ownKeys(): Promise<string[]> {
    return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
  }
  async function removeKeys(keys: string[]): Promise<void> {
    if (keys.length > 0) await storage.multiRemove(keys);
  }
  return {
    within: name => createShelf(storage, `${prefix}${encodeURIComponent(name)}/`),
    read: key => storage.getItem(prefix + key),
    async readAll() {
      const pairs = await storage.multiGet(await ownKeys());
      return pairs.flatMap(([key, text]) =>
        text === null ? [] : [[key.slice(prefix.length), text]]
      );
    },
    write: (key, text) => storage.setItem(prefix + key, text),
    remove: keys => removeKeys(keys.map(key => prefix + key)),
    clear: async () => removeKeys(await ownKeys()),
  };
}

/** Signing out empties a student's `personal` shelf, and `downloads` only if they say so. */
export function shelvesOf(
  storage: KeyValueStorage,
  studentId: string
): Record<'personal' | 'downloads', Shelf> {
  const shelf = createShelf(storage).within('students').within(studentId);
  return { personal: shelf.within('personal'), downloads: shelf.within('downloads') };
}
