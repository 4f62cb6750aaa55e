import { describe, expect, it } from 'vitest';

import { extractText } from '../extract-text';
import { MAX_EPUB_DOCUMENT_BYTES, MAX_PASSAGE_LENGTH } from '../limits';

import { epubOf, fileOf, pdfOf } from './fixtures';

async function passagesOf(format, path) {
  return (await extractText(format, path)).passages;
}

async function statusOf(format, path) {
  return (await extractText(format, path)).status;
}

describe('HTML', () => {
  const htmlPassages = body => passagesOf('html', fileOf(`<html><body>${body}</body></html>`));

  it('begins a passage at each heading, anchored at its first block', async () => {
    expect(
      await htmlPassages(
        '<h1 id="a">Ferns</h1><p id="b">They are <b>old</b>.</p><h2 id="c">Spores</h2><p id="d">They fly.</p>'
      )
    ).toMatchObject([
      { section: 'Ferns', text: 'Ferns\nThey are old.', anchor: 'a', page: null },
      { section: 'Spores', text: 'Spores\nThey fly.', anchor: 'c' },
    ]);
  });

  it('cuts a long paragraph between sentences and loses nothing', async () => {
    const text = 'Ferns grow well in damp and shady woods. '.repeat(60).trim();
    const texts = (await htmlPassages(`<p>${text}</p>`)).map(passage => passage.text);
    expect(texts.join(' ')).toBe(text);
    expect(texts.filter(part => part.length > MAX_PASSAGE_LENGTH || !part.endsWith('.'))).toEqual(
      []
    );
  });

  it('never cuts a character in two', async () => {
    const passages = await htmlPassages(`<p>x${'🌿'.repeat(600)}</p>`);
    expect(passages.map(({ text }) => text.isWellFormed())).toEqual([true, true]);
  });

  it('keeps the cells of a row apart', async () => {
    expect(await htmlPassages('<table><tr><td>Oak</td><td>30</td></tr></table>')).toMatchObject([
      { text: 'Oak 30' },
    ]);
  });

  it('mends ligatures and drops invisible characters, but keeps exponents', async () => {
    expect(await htmlPassages('<p>Pﬂan&shy;ze\0 10²</p>')).toMatchObject([{ text: 'Pflanze 10²' }]);
  });
});

describe('EPUB', () => {
  const encryptionOf = name => ({
    'META-INF/encryption.xml': `<encryption><enc:CipherReference URI="${name}"/></encryption>`,
  });

  it('places a passage by document, nearest id and CFI', async () => {
    const epub = epubOf({
      'one.xhtml': '<p>Preface</p>',
      'Übung 2.xhtml': '<a id="mark"/><section><h1>Spores</h1><p>They&nbsp;fly.</p></section>',
    });
    expect(await passagesOf('epub', epub)).toMatchObject([
      { href: 'OPS/one.xhtml', anchor: null, cfi: 'epubcfi(/6/2!/4/2)' },
      {
        href: 'OPS/Übung 2.xhtml',
        anchor: 'mark',
        cfi: 'epubcfi(/6/4!/4/4/2)',
        text: 'Spores\nThey fly.',
      },
    ]);
  });

  it('points at the table when its rows have no tbody', async () => {
    const epub = epubOf({ 'a.xhtml': '<table><tr><td><p>Oak</p></td></tr></table>' });
    expect(await passagesOf('epub', epub)).toMatchObject([{ cfi: 'epubcfi(/6/2!/4/2)' }]);
  });

  it('carries a section on into the next document', async () => {
    const epub = epubOf({ 'a.html': '<h1>Ferns</h1><p>One</p>', 'b.html': '<p>Two</p>' });
    expect((await passagesOf('epub', epub))[1]).toMatchObject({ section: 'Ferns', text: 'Two' });
  });

  it('reports encrypted documents', async () => {
    expect(await statusOf('epub', epubOf({ 'a.xhtml': 'x' }, encryptionOf('OPS/a.xhtml')))).toBe(
      'encrypted'
    );
  });

  it('reads a book whose fonts are obfuscated', async () => {
    expect(await statusOf('epub', epubOf({ 'a.xhtml': 'x' }, encryptionOf('OPS/font.otf')))).toBe(
      'ready'
    );
  });

  it('reports a document that unpacks past the limit as unreadable', async () => {
    expect(await statusOf('epub', epubOf({ 'a.xhtml': 'x'.padEnd(MAX_EPUB_DOCUMENT_BYTES) }))).toBe(
      'unreadable'
    );
  });

  it('does not count pictures towards the limit', async () => {
    const epub = epubOf(
      { 'a.xhtml': 'x' },
      { 'OPS/big.bmp': ' '.repeat(MAX_EPUB_DOCUMENT_BYTES + 1) }
    );
    expect(await statusOf('epub', epub)).toBe('ready');
  });
});

describe('PDF', () => {
  it('takes sections from the outline and ends each passage with its page', async () => {
    const path = await pdfOf(pdf => {
      pdf.text('Ferns are old.').outline.addItem('History');
      pdf.addPage().text('Very old.').text('Spores').text('They fly.').outline.addItem('Spores');
    });
    expect(await passagesOf('pdf', path)).toMatchObject([
      { page: 1, section: 'History', text: 'Ferns are old.' },
      { page: 2, section: 'History', text: 'Very old.' },
      { page: 2, section: 'Spores', text: 'Spores\nThey fly.' },
    ]);
  });

  it('takes sections from large type when there is no outline', async () => {
    const path = await pdfOf(pdf => pdf.fontSize(20).text('Spores').fontSize(11).text('They fly.'));
    expect(await passagesOf('pdf', path)).toMatchObject([
      { section: 'Spores', text: 'Spores\nThey fly.' },
    ]);
  });

  it.each([
    ['die Übungs-\naufgaben lösen', 'die Übungsaufgaben lösen'],
    ['per E-\nMail senden', 'per E-Mail senden'],
    ['die Ein-\nund Ausgabe', 'die Ein- und Ausgabe'],
    ['self-study or self-\nstudy', 'self-study or self-study'],
  ])('joins the lines of %j', async (lines, text) => {
    expect(await passagesOf('pdf', await pdfOf(pdf => pdf.text(lines)))).toMatchObject([{ text }]);
  });

  it('finds no text on a page with only a picture and its number', async () => {
    expect(await statusOf('pdf', await pdfOf(pdf => pdf.rect(0, 0, 99, 99).fill().text('1')))).toBe(
      'no-text'
    );
  });

  it('reports a password', async () => {
    expect(
      await statusOf('pdf', await pdfOf(pdf => pdf.text('Text'), { userPassword: 'fern' }))
    ).toBe('encrypted');
  });

  it('reads a file that is locked only against editing', async () => {
    expect(
      await statusOf('pdf', await pdfOf(pdf => pdf.text('Text'), { ownerPassword: 'fern' }))
    ).toBe('ready');
  });
});

it.each(['pdf', 'epub'])('reports a broken %s as unreadable', async format => {
  expect(await statusOf(format, fileOf('%PDF-1.7 cut off'))).toBe('unreadable');
});
