import { readFile, writeFile } from 'node:fs/promises';

import { parse, serialize } from 'parse5';

import { BLOCK_TAGS } from './block-tags';
import { decodeMarkup } from './decode-markup';
import { MAX_ANCHOR_LENGTH } from './limits';
import { dropOutsideReferences } from './outside-references';
import { sanitiseHtml } from './sanitise-html';

export interface PreparedHtml {
  /** The addresses of images that are not in the file, and so will not show. */
  outsideImages: string[];
}

const POLICY = [
  "default-src 'none'",
  "style-src 'unsafe-inline'",
  'img-src data:',
  'font-src data:',
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

const HEAD = [
  '<meta charset="utf-8">',
  `<meta http-equiv="Content-Security-Policy" content="${POLICY}">`,
  '<meta name="viewport" content="width=device-width, initial-scale=1">',
].join('');

export async function prepareHtml(
  sourcePath: string,
  targetPath: string
): Promise<PreparedHtml | null> {
  const prepared = await prepare(decodeMarkup(await readFile(sourcePath)));
  if (!prepared) return null;

  // Misnested tags can give another tree when the phone reads them, so that one is sanitised too.
  const reread = serialize(parse(prepared.markup));
  const settled = reread === prepared.markup ? prepared : await prepare(prepared.markup);
  await writeFile(targetPath, (settled ?? prepared).markup);
  return { outsideImages: prepared.outsideImages };
}

async function prepare(markup: string): Promise<(PreparedHtml & { markup: string }) | null> {
  const document = await sanitiseHtml(markup);
  if (!document) return null;

  const elements = [...document.querySelectorAll('*')];
  const outsideImages = dropOutsideReferences(elements);
  giveBlocksIds(elements);
  elements.forEach(keepLeadingBlankLine);
  document.head.insertAdjacentHTML('afterbegin', HEAD);
  return { outsideImages, markup: `<!DOCTYPE html>${document.documentElement.outerHTML}` };
}

/** A block keeps the author's id, unless that is too long or an earlier element has it too. */
function giveBlocksIds(elements: Element[]): void {
  const owners = new Map(elements.toReversed().map(element => [element.id, element]));
  let number = 0;
  for (const element of elements.filter(({ localName }) => BLOCK_TAGS.has(localName))) {
    const { id } = element;
    if (id && id.length <= MAX_ANCHOR_LENGTH && owners.get(id) === element) continue;
    do number += 1;
    while (owners.has(`fl-${number}`));
    element.id = `fl-${number}`;
  }
}

/** Parsers skip a line break right after `<pre>`, and serialisers do not put it back. */
function keepLeadingBlankLine(element: Element): void {
  if (element.localName === 'pre' && element.firstChild?.nodeValue?.startsWith('\n'))
    element.prepend('\n');
}
