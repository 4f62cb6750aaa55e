import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Place } from '@fernleaf/contract';
import type { Browser, Page } from 'playwright-core';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { launchChromium } from '../../dev/chromium';
import { createBookletParser } from '../../server/src/booklet-parser/booklet-parser';

import { epub, FRONDS, html, PICTURE, prying, ROOTS, xhtml } from './booklets/fixtures';
import { DARK, LIGHT, openPhone, openWebView, UPRIGHT } from './booklets/web-view';

const parser = createBookletParser();
let folder: string;
let browser: Browser;
let page: Page;

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'booklet-pages-'));
  browser = await launchChromium();
  page = await openPhone(browser);
});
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
const inHtml = (anchor: string): Place => ({ format: 'html', anchor });
const inFronds = (anchor: string | null, cfi: string | null = null): Place => ({
  format: 'epub',
  href: FRONDS,
  anchor,
  cfi,
});

const soon = <T>(read: () => T) => expect.poll(read, { interval: 20, timeout: 10_000 });

/** The name of the heading or paragraph at the top of the screen, such as "Fronds 30". */
const topOfScreen = () =>
  page
    .locator('h1, h2, p')
    .evaluateAll(
      blocks =>
        blocks.find(block => block.getBoundingClientRect().bottom > 20)?.textContent?.split(':')[0]
    );

const styleOf = (selector: string, property: string) =>
  page
    .locator(selector)
    .evaluate((element, name) => getComputedStyle(element).getPropertyValue(name), property);

const scrollInto = (selector: string) =>
  page.locator(selector).evaluate(element => scrollBy(0, element.getBoundingClientRect().top + 30));

describe.each([
  { format: 'EPUB', publish: publishEpub, at: inFronds },
  { format: 'HTML booklet', publish: publishHtml, at: inHtml },
])('an $format', ({ format, publish, at }) => {
  async function readUpTo(anchor: string, parts = {}) {
    const view = await openWebView(page, await publish(parts), { initialPlace: at('Fronds-1') });
    await scrollInto(`#${anchor}`);
    await soon(() => view.moves.at(-1)?.place).toMatchObject({ anchor });
    return view;
  }

  it('opens at the saved place, and reports no other before it', async () => {
    const { moves } = await openWebView(page, await publish(), { initialPlace: at('Fronds-30') });

    expect(await topOfScreen()).toBe('Fronds 30');
    expect(moves[0]).toMatchObject({
      place: { anchor: 'Fronds-30' },
      progress: expect.closeTo(0.5, 1),
      section: 'Fronds',
    });
  });

  it('lists its contents, whose entries lead to their headings', async () => {
    const { opened, session } = await openWebView(page, await publish());
    const { contents } = opened[0];

    session.goTo(contents[2].place);

    expect(contents).toMatchObject([
      { title: 'Roots', depth: 0 },
      { title: 'Fronds', depth: 0 },
      { title: 'Spores', depth: 1 },
    ]);
    await soon(topOfScreen).toBe('Spores');
  });

  it("names a section by its own heading from the section's very start", async () => {
    const { moves } = await openWebView(page, await publish(), { initialPlace: at('spores') });

    expect(moves[0].section).toBe('Spores');
  });

  it(`doubling an ${format}'s text size keeps the same paragraph`, async () => {
    const css = 'p { font-size: 12pt; line-height: 20px }';
    const { session, moves } = await readUpTo('Fronds-30', { css });

    session.restyle({ ...LIGHT, textScale: 2 });

    await soon(() => styleOf('#Fronds-30', 'font-size')).toBe('32px');
    expect(await styleOf('#Fronds-30', 'line-height')).toBe('40px');
    expect(await topOfScreen()).toBe('Fronds 30');
    expect(moves.at(-1)?.place).toMatchObject({ anchor: 'Fronds-30' });
  });

  it('keeps the same paragraph when the phone is turned', async () => {
    const { moves } = await readUpTo('Fronds-30');

    await page.setViewportSize({ width: UPRIGHT.height, height: UPRIGHT.width });
    onTestFinished(() => page.setViewportSize(UPRIGHT));

    await soon(topOfScreen).toBe('Fronds 30');
    expect(moves.at(-1)?.place).toMatchObject({ anchor: 'Fronds-30' });
  });

  it('gives up its own colours on a dark page, and has them back on a light one', async () => {
    const css = '#Roots-1 { color: navy !important; background: ivory }';
    const { session } = await openWebView(page, await publish({ css }), { pageStyle: DARK });

    expect(await styleOf('html', 'background-color')).toBe('rgb(15, 23, 42)');
    expect(await styleOf('#Roots-1', 'background-color')).toBe('rgba(0, 0, 0, 0)');
    expect(await styleOf('#Roots-1', 'color')).toBe('rgb(241, 245, 249)');

    session.restyle(LIGHT);
    await soon(() => styleOf('#Roots-1', 'color')).toBe('rgb(0, 0, 128)');
  });

  it('fits wide pictures, tables and code on the screen', async () => {
    const opening = `<img src="data:image/svg+xml;base64,${btoa(PICTURE)}"/>
      <table><tr>${'<td>sporangium</td>'.repeat(20)}</tr></table><pre>${'frond '.repeat(50)}</pre>`;

    await openWebView(page, await publish({ opening }));

    expect(await page.evaluate(() => document.body.scrollWidth)).toBe(390);
  });

  it('follows a link within itself', async () => {
    const opening = '<p><a href="#on">Further on</a></p><p>Skipped</p><a id="on"></a>';
    const { links } = await openWebView(page, await publish({ opening }));

    await page.getByText('Further on').click();

    await soon(topOfScreen).toBe('Roots 1');
    expect(links).toEqual([]);
  });

  it('hands a link to a website to the app, and stays open', async () => {
    const opening = '<p><a href="https://library.invalid/ferns" target="_blank">Library</a></p>';
    const { links } = await openWebView(page, await publish({ opening }));

    await page.getByText('Library').click();

    await soon(() => links).toEqual(['https://library.invalid/ferns']);
    expect(await topOfScreen()).toBe('Roots');
    expect(page.context().pages()).toHaveLength(1);
  });

  it('cannot show a file that lies beside it', async () => {
    const opening = `<img src="${pathToFileURL(await save('svg', PICTURE))}"/>`;

    await openWebView(page, await publish({ opening }));

    await soon(() => page.evaluate(() => [...document.images].every(image => image.complete))).toBe(
      true
    );
    expect(await page.evaluate(() => [...document.images].some(image => image.naturalWidth))).toBe(
      false
    );
  });

  it('runs none of its own scripts and reaches no server', async () => {
    let connections = 0;
    const server = createServer((_, response) => response.end()).listen(0, '127.0.0.1');
    server.on('connection', () => connections++);
    onTestFinished(() => void server.close());
    await once(server, 'listening');
    const opening = prying(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);

    const { failures } = await openWebView(page, await publish({ opening }));
    await page.getByText('Run', { exact: true }).click();
    await page.waitForLoadState('networkidle');

    expect(failures).toEqual([]);
    expect(await page.title()).not.toBe('ran');
    expect(connections).toBe(0);
  });
});

describe('a place in an EPUB', () => {
  it.each([
    [
      'is found by its CFI before its anchor',
      inFronds('spores', 'epubcfi(/6/4!/4/14)'),
      'Fronds 6',
    ],
    [
      'may be a CFI that points into text',
      inFronds(null, 'epubcfi(/6/4!/4/14[a/b]/1:9)'),
      'Fronds 6',
    ],
    ['falls back to its anchor', inFronds('spores', 'epubcfi(/6/4!/4/9000/2)'), 'Spores'],
    ['falls back to its document', inFronds("'); gone `${", "'); gone"), 'Fronds'],
    ['falls back to the start', { ...inFronds('Roots-9'), href: 'gone.xhtml' }, 'Roots'],
  ])('%s', async (_, initialPlace, expected) => {
    await openWebView(page, await publishEpub(), { initialPlace });

    expect(await topOfScreen()).toBe(expected);
  });

  it('is reported with the path in the archive and the CFI that the server would give', async () => {
    const path = await publishEpub();
    const { passages } = await parser.extractText('epub', path);
    const { href, cfi } = passages.at(-5)!;

    const { moves } = await openWebView(page, path, { initialPlace: inFronds(null, cfi) });

    expect(moves[0].place).toMatchObject({ href, cfi });
    expect(passages.at(-5)!.text).toContain(`${await topOfScreen()}:`);
  });
});

describe("an EPUB's chapters", () => {
  it('lead to the next and back', async () => {
    await openWebView(page, await publishEpub());

    await page.getByRole('link', { name: 'Fronds' }).click();
    await soon(topOfScreen).toBe('Fronds');

    await page.getByRole('link', { name: 'Roots' }).click();
    await soon(topOfScreen).toBe('Roots');
  });

  it('link into one another', async () => {
    const opening = '<p><a href="große%20wedel.xhtml#spores">See spores</a></p>';
    await openWebView(page, await publishEpub({ opening }));

    await page.getByText('See spores').click();

    await soon(topOfScreen).toBe('Spores');
  });

  it('show pictures and imported styles from an archive that arrives in several parts', async () => {
    const opening = '<img src="../images/100%25%20fern.svg"/>';
    const css = '@import "more.css";';
    const files = {
      'EPUB/more.css': '@import "style.css"; h1 { color: teal }',
      'EPUB/filler.txt': randomBytes(600_000).toString('base64'),
    };

    await openWebView(page, await publishEpub({ opening, css, files }));

    await soon(() => page.evaluate(() => document.images[0].naturalWidth)).toBe(2000);
    expect(await styleOf('h1', 'color')).toBe('rgb(0, 128, 128)');
  });

  it("show a formula's brackets and commas", async () => {
    const opening = `<math xmlns="http://www.w3.org/1998/Math/MathML"><mi>f</mi><mfenced><mi>x</mi><mi>y</mi></mfenced></math>`;

    await openWebView(page, await publishEpub({ opening }));

    expect(await page.locator('math').textContent()).toBe('f(x,y)');
  });
});

describe('a damaged EPUB', () => {
  it.each([
    ['is cut short', epub().subarray(0, 900)],
    ['is empty', new Uint8Array()],
    ['has no package', epub({ files: { 'EPUB/package.opf': null } })],
    ['has no chapters', epub({ files: { [ROOTS]: null, [FRONDS]: null } })],
    ['is encrypted', epub({ files: { [ROOTS]: 'x9$k\u0001q' } })],
  ])('fails if it %s', async (_, bytes) => {
    const { opened, failures } = await openWebView(page, await save('epub', bytes));

    expect({ opened, failures }).toEqual({ opened: [], failures: ['broken'] });
  });

  it.each([
    ['its table of contents is missing', { 'EPUB/nav.xhtml': null }],
    ['a chapter is not well-formed', { [ROOTS]: xhtml('<h1>Roots</h1><p>Damp&nbsp;soil<br>') }],
  ])('still opens if %s', async (_, files) => {
    await openWebView(page, await publishEpub({ files }));

    expect(await topOfScreen()).toBe('Roots');
  });
});
