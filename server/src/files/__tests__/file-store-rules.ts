import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { text } from 'node:stream/consumers';

import { expect, test } from 'vitest';

import { withScratchFile } from '../scratch';

/** What every file store has to do. */
export function testFileStore(getStore) {
  async function put(content) {
    const key = randomUUID();
    await withScratchFile(async path => {
      await writeFile(path, content);
      await getStore().put(key, path);
    });
    return key;
  }

  test('a stored file reads back whole', async () => {
    const content = 'Größe '.repeat(500_000);
    expect(await text(await getStore().read(await put(content)))).toBe(content);
  });

  test('a range includes both of its ends', async () => {
    const key = await put('0123456789');
    expect(await text(await getStore().read(key, { start: 2, end: 4 }))).toBe('234');
  });

  test('a removed file cannot be read', async () => {
    const key = await put('gone');
    await getStore().remove(key);
    await expect(getStore().read(key)).rejects.toThrow();
  });

  test('removing a missing file succeeds', async () => {
    await expect(getStore().remove(randomUUID())).resolves.toBeUndefined();
  });
}
