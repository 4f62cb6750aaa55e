import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { pathToFileURL } from 'node:url';

import { describe, expect, it, onTestFinished } from 'vitest';

import { PICTURE, prying } from './booklets/fixtures';
import { inFronds, inHtml, sharedReader, soon } from './booklets/shared-reader';
import { DARK, LIGHT, openWebView, UPRIGHT } from './booklets/web-view';

const { page, save, publishHtml, publishEpub, topOfScreen, styleOf } = await sharedReader();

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

  it('lists its contents', async () => {
    const { opened } = await openWebView(page, await publish());

    expect(opened[0].contents).toMatchObject([
      { title: 'Roots', depth: 0 },
      { title: 'Fronds', depth: 0 },
      { title: 'Spores', depth: 1 },
    ]);
  });

  it('leads from an entry of its contents to the heading', async () => {
    const { opened, session } = await openWebView(page, await publish());

    session.goTo(opened[0].contents[2].place);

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

  describe('with colours of its own', () => {
    const css = '#Roots-1 { color: navy !important; background: ivory }';

    it('gives them up on a dark page', async () => {
      await openWebView(page, await publish({ css }), { pageStyle: DARK });

      expect(await styleOf('html', 'background-color')).toBe('rgb(15, 23, 42)');
      expect(await styleOf('#Roots-1', 'background-color')).toBe('rgba(0, 0, 0, 0)');
      expect(await styleOf('#Roots-1', 'color')).toBe('rgb(241, 245, 249)');
    });

    it('has them back on a light page', async () => {
      const { session } = await openWebView(page, await publish({ css }), { pageStyle: DARK });

      session.restyle(LIGHT);

      await soon(() => styleOf('#Roots-1', 'color')).toBe('rgb(0, 0, 128)');
    });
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
