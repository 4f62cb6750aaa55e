import { existsSync, readFileSync } from 'node:fs';

import fc from 'fast-check';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';

import { prepareHtml } from '../prepare-html';

import { fileOf, newPath } from './fixtures';

async function prepare(content: string | Uint8Array) {
  const target = newPath();
  await prepareHtml(fileOf(content), target);
  return readFileSync(target, 'utf8');
}

describe('recognising HTML', () => {
  const text = '„Größe“ für 5 €';

  it.each([
    ['a UTF-8 fragment', `<p>${text}</p>`],
    ['a fragment that begins with text', `Vorwort\n<p>${text}</p>\n`],
    ['UTF-8 with a BOM', `\uFEFF<!doctype html><p>${text}`],
    ['UTF-8 under an outdated declaration', `<meta charset="iso-8859-1"><p>${text}`],
    ['UTF-16', iconv.encode(`<html><p>${text}`, 'utf-16')],
    ['declared Latin-1', iconv.encode(`<meta charset=iso-8859-1><p>${text}`, 'windows-1252')],
    ['undeclared windows-1252', iconv.encode(`<p>${text}`, 'windows-1252')],
    ['XHTML', `<?xml version="1.0"?>\n<!-- saved -->\n<html><body><p>${text}</p></body></html>`],
    [
      'XHTML with self-closed elements',
      `<?xml version="1.0"?><html xmlns="http://www.w3.org/1999/xhtml"><head><title/><script src="a.js"/></head><body><p>${text}</p></body></html>`,
    ],
  ])('reads %s', async (_, content) => {
    expect(await prepare(content)).toContain(`">${text}</p>`);
  });

  it.each([
    ['plain text', 'A paragraph begins with <p> and 1 < 2.'],
    ['JSON', '{"body": "<p>Hello</p>"}'],
    ['SVG', '<?xml version="1.0"?><svg><title>Leaf</title><a>link</a></svg>'],
    ['other XML', '<?xml version="1.0"?><invoice><p>1</p></invoice>'],
    ['random bytes', fc.sample(fc.uint8Array({ minLength: 500 }), { seed: 1, numRuns: 1 })[0]],
  ])('takes %s for no HTML and writes nothing', async (_, content) => {
    const target = newPath();
    expect(await prepareHtml(fileOf(content), target)).toBeNull();
    expect(existsSync(target)).toBe(false);
  });
});

describe('sanitising', () => {
  it.each([
    '<script>unwanted()</script>',
    '<b onclick="unwanted()">x</b>',
    '<a href=" JavaScript:unwanted()">x</a>',
    '<a href="../unwanted.txt">x</a>',
    '<iframe src="unwanted.html"></iframe>',
    '<object data="unwanted.pdf"></object>',
    '<form action="unwanted"><input name="unwanted"></form>',
    '<meta http-equiv="refresh" content="0; url=unwanted.html">',
    '<base href="unwanted/">',
    '<link rel="stylesheet" href="unwanted.css">',
    '<svg><script>unwanted()</script><use href="unwanted.svg#a"/></svg>',
    '<img name="unwanted" srcset="unwanted.png 2x">',
  ])('disarms %s', async markup => {
    expect(await prepare(`<p>Text</p>${markup}`)).not.toContain('unwanted');
  });

  it.each([
    '<style>p > b { color: teal }</style>',
    '<span style="color: red">x</span>',
    '<img src="data:image/png;base64,AAAA" alt="Leaf">',
    '<math><semantics><mi>x</mi><annotation>x</annotation></semantics></math>',
    '<svg viewBox="0 0 1 1"><path id="a" d="M0 0"></path><use href="#a"></use></svg>',
    '<a name="title"></a><a href="#title">up</a>',
    '<a href="https://example.org/">site</a><a href="mailto:tutor@example.org">mail</a>',
  ])('keeps %s', async markup => {
    expect(await prepare(`<p>Text</p>${markup}`)).toContain(markup);
  });

  it('keeps the language and the title', async () => {
    const page = await prepare('<html lang="de"><title>Heft 1</title><p>Text');
    expect(page).toMatch(/<html lang="de">.*<title>Heft 1<\/title>/);
  });

  it("keeps the text and styles of Word's web page", async () => {
    const page = await prepare(`<html xmlns:o="urn:schemas-microsoft-com:office:office"><head>
      <!--[if gte mso 9]><xml><o:Author>Secretary</o:Author></xml><![endif]-->
      <style><!-- p.MsoNormal {margin:0cm} --></style></head>
      <body><p class=MsoNormal><![if !supportLists]>1. <![endif]>Übung<o:p></o:p></p>`);
    expect(page).toContain('p.MsoNormal {margin:0cm}');
    expect(page).toContain('1. Übung</p>');
    expect(page).not.toContain('Secretary');
  });

  it('puts the policy and the viewport before anything of the author', async () => {
    const page = await prepare('<style>p {}</style><p>Text');
    expect(page).toMatch(
      /Content-Security-Policy" content="default-src 'none'.*"viewport".*<style>/
    );
  });

  it('lists each outside image once', async () => {
    const source = fileOf(`<img src="a.png"><img src="a.png"><img src="data:image/png;base64,AA">
      <p style="background: url('https://example.org/b.jpg')">`);
    expect(await prepareHtml(source, newPath())).toEqual({
      outsideImages: ['a.png', 'https://example.org/b.jpg'],
    });
  });
});

describe('anchors', () => {
  it("gives each block an id of its own and keeps the author's", async () => {
    const page = await prepare('<h1 id="top">A</h1><p id="top">B<p>C<li id="fl-2">D');
    const ids = [...page.matchAll(/<(?:h1|p|li) id="(.*?)"/g)].map(([, id]) => id);
    expect(ids).toEqual(['top', 'fl-3', 'fl-4', 'fl-2']);
  });

  it('leaves a prepared file as it is', async () => {
    const tags = ['p', 'div', 'a', 'b', 'pre', 'table', 'td', 'form', 'button', 'svg', 'li', 'h1'];
    const piece = fc.constantFrom(
      'ä &amp;',
      '\n',
      ...tags.flatMap(tag => [`<${tag}>`, `</${tag}>`])
    );
    const property = fc.asyncProperty(fc.array(piece, { minLength: 12 }), async pieces => {
      const once = await prepare(`<body>${pieces.join('')}`);
      expect(await prepare(once)).toBe(once);
    });
    await fc.assert(property, { seed: 1, numRuns: 60 });
  });
});
