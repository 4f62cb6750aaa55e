import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';

import { strToU8, zipSync } from 'fflate';
import PdfDocument from 'pdfkit';
import { afterAll } from 'vitest';

const folder = mkdtempSync(join(tmpdir(), 'fernleaf-parser-'));
afterAll(() => rmSync(folder, { recursive: true }));

export function newPath() {
  return join(folder, randomUUID());
}

export function fileOf(content: string | Uint8Array) {
  const path = newPath();
  writeFileSync(path, content);
  return path;
}

export async function pdfOf(draw: (pdf: PDFKit.PDFDocument) => unknown, options = {}) {
  const pdf = new PdfDocument(options);
  draw(pdf);
  pdf.end();
  return fileOf(await buffer(pdf));
}

/** Takes the body of each document by its name in the folder `OPS`. */
export function epubOf(bodies: Record<string, string>, otherFiles: Record<string, string> = {}) {
  const names = Object.keys(bodies);
  const items = names.map((name, id) => `<item id="d${id}" href="${encodeURI(name)}"/>`);
  const spine = names.map((_, id) => `<itemref idref="d${id}"/>`);
  const files: Record<string, string> = {
    mimetype: 'application/epub+zip',
    'META-INF/container.xml': '<container><rootfile full-path="OPS/book.opf"/></container>',
    'OPS/book.opf': `<package><metadata/><manifest>${items.join('')}</manifest><spine>${spine.join('')}</spine></package>`,
    ...otherFiles,
  };
  for (const name of names) {
    files[`OPS/${name}`] =
      `<?xml version="1.0"?><html><head><title>Book</title></head><body>${bodies[name]}</body></html>`;
  }
  const entries = Object.entries(files).map(([name, text]) => [name, strToU8(text)]);
  return fileOf(zipSync(Object.fromEntries(entries), { level: 1 }));
}
