import { createTurns } from '@/lib/async';
import { sumOf } from '@/lib/collections';
import { MB } from '@fernleaf/contract';

import type { Shelf } from './storage.service';

// Android allows 6 MB for all keys together, and cannot read back a value of over 2 MB.
const BUDGET_BYTES = 3 * MB;
const MAX_COPY_BYTES = 1.5 * MB;

export interface StoredCopy {
  data: unknown;
  etag?: string;
  expendable?: boolean;
  savedAt: number;
}

export interface CacheStorage {
  load(): Promise<[path: string, copy: StoredCopy][]>;
  has(path: string): boolean;
  save(path: string, copy: StoredCopy): Promise<void>;
  remove(path: string): Promise<void>;
  /** Gives up the least needed half of its space. False if it had none left to give. */
  giveWay(): Promise<boolean>;
}

interface Weight extends Pick<StoredCopy, 'expendable' | 'savedAt'> {
  bytes: number;
}

function weightOf({ expendable, savedAt }: StoredCopy, text: string): Weight {
  return { expendable, savedAt, bytes: new TextEncoder().encode(text).length };
}

function leastNeededFirst([, a]: [string, Weight], [, b]: [string, Weight]): number {
  return Number(!a.expendable) - Number(!b.expendable) || a.savedAt - b.savedAt;
}

export function createCacheStorage(shelf: Shelf): CacheStorage {
  const weights = new Map<string, Weight>();
  const usedBytes = (): number => sumOf([...weights.values()], ({ bytes }) => bytes);
  const inTurn = createTurns();

  async function remove(path: string): Promise<void> {
    weights.delete(path);
    await shelf.remove([path]);
  }

  async function shrinkTo(bytes: number): Promise<void> {
    for (const [path] of [...weights].sort(leastNeededFirst)) {
      if (usedBytes() <= bytes) return;
      await remove(path);
    }
  }

  async function save(path: string, copy: StoredCopy): Promise<void> {
    const text = JSON.stringify(copy);
    const weight = weightOf(copy, text);
    if (weight.bytes > MAX_COPY_BYTES) return remove(path);
    weights.set(path, weight);
    await shrinkTo(BUDGET_BYTES);
    if (weights.has(path)) await shelf.write(path, text);
  }

  async function load(): Promise<[string, StoredCopy][]> {
    return (await shelf.readAll()).map(([path, text]) => {
      const copy: StoredCopy = JSON.parse(text);
      weights.set(path, weightOf(copy, text));
      return [path, copy];
    });
  }

  /** A damaged cache can be fetched again, and must not keep the student from their outbox. */
  async function startAfresh(): Promise<[]> {
    weights.clear();
    await shelf.clear();
    return [];
  }

  return {
    load: () => load().catch(startAfresh),
    has: path => weights.has(path),
    save: (path, copy) => inTurn(() => save(path, copy)),
    remove: path => inTurn(() => remove(path)),
    giveWay: () =>
      inTurn(async () => {
        const used = usedBytes();
        await shrinkTo(used / 2);
        return used > 0;
      }),
  };
}
