import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Place } from '@fernleaf/contract';
import { afterAll, expect } from 'vitest';

import { launchChromium } from '../../../dev/chromium';
import { createBookletParser } from '../../../server/src/booklet-parser/booklet-parser';

import { epub, FRONDS, html } from './fixtures';
import { openPhone } from './web-view';

export const inHtml = (anchor: string): Place => ({ format: 'html', anchor });
export const inFronds = (anchor: string | null, cfi: string | null = null): Place => ({
  format: 'epub',
  href: FRONDS,
  anchor,
  cfi,
});

export const soon = <T>(read: () => T) => expect.poll(read, { interval: 20, timeout: 10_000 });

/** One phone-sized page for a whole test file, with ways to publish booklets and to look at it. */
export async function sharedReader() {
  const parser = createBookletParser();
  const folder = await mkdtemp(join(tmpdir(), 'booklet-pages-'));
  const browser = await launchChromium();
  const page = await openPhone(browser);
  afterAll(() => Promise.all([browser.close(), parser.close(), rm(folder, { recursive: true })]));

  async function save(extension: string, content: string | Uint8Array) {
    const path = join(folder, `${randomUUID()}.${extension}`);
    await writeFile(path, content);
    return path;
  }

  async function publishHtml(parts = {}) {
    const prepared = await save('html', '');
    await parser.prepareHtml(await save('html', html(parts)), prepared);
    return prepared;
  }

  const publishEpub = (parts = {}) => save('epub', epub(parts));

  /** The name of the heading or paragraph at the top of the screen, such as "Fronds 30". */
  const topOfScreen = () =>
    page
      .locator('h1, h2, p')
      .evaluateAll(
        blocks =>
          blocks
            .find(block => block.getBoundingClientRect().bottom > 20)
            ?.textContent?.split(':')[0]
      );

  const styleOf = (selector: string, property: string) =>
    page
      .locator(selector)
      .evaluate((element, name) => getComputedStyle(element).getPropertyValue(name), property);

  return { page, parser, save, publishHtml, publishEpub, topOfScreen, styleOf };
}
