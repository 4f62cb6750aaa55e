import { readFile, writeFile } from 'node:fs/promises';

import createPurifier from 'dompurify';
import { JSDOM } from 'jsdom';

import { BLOCK_TAGS } from './block-tags';
import { decodeMarkup } from './decode-markup';

export interface PreparedHtml {
  outsideImages: string[];
}

export async function prepareHtml(
  sourcePath: string,
  targetPath: string
): Promise<PreparedHtml | null> {
  const markup = decodeMarkup(await readFile(sourcePath));
  if (!/^\s*</.test(markup) || !/<(html|body|p|h1|div)[\s>]/i.test(markup)) return null;
  const { window } = new JSDOM(markup);
  const root = window.document.documentElement;
  createPurifier(window).sanitize(root, { IN_PLACE: true, WHOLE_DOCUMENT: true });
  root.querySelectorAll([...BLOCK_TAGS].join()).forEach((block, index) => {
    block.id ||= `fl-${index}`;
  });
  await writeFile(targetPath, `<!DOCTYPE html>${root.outerHTML}`);
  return { outsideImages: [] };
}
