import { randomBytes } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { epub, FRONDS, ROOTS, xhtml } from './booklets/fixtures';
import { inFronds, sharedReader, soon } from './booklets/shared-reader';
import { openWebView } from './booklets/web-view';

const { page, parser, save, publishEpub, topOfScreen, styleOf } = await sharedReader();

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
