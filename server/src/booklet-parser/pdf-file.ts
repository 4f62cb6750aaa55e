import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { cleanText, EncryptedError } from './blocks';
import { MAX_PDF_PAGES, ParserLimitError } from './limits';

export interface Line {
  text: string;
  page: number;
  /** Measured from the foot of the page. */
  baseline: number;
  fontSize: number;
}

export interface Bookmark {
  title: string;
  page: number;
  /** The height on the page that it points at. */
  top: number;
}

type OutlineItem = Awaited<ReturnType<PDFDocumentProxy['getOutline']>>[number];

// Older TeX fonts draw an umlaut as its dots and then the vowel.
const LOOSE_UMLAUT = /¨ ?([aou])/gi;

export async function readPdfFile(path: string): Promise<{ lines: Line[]; bookmarks: Bookmark[] }> {
  const { getDocument, VerbosityLevel } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const bytes = await readFile(path);
  const loading = getDocument({
    data: new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length),
    cMapUrl: join(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'), '../cmaps/'),
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    const pdf = await loading.promise;
    if (pdf.numPages > MAX_PDF_PAGES) throw new ParserLimitError('The PDF has too many pages.');
    const pages: Line[][] = [];
    for (let page = 1; page <= pdf.numPages; page += 1) pages.push(await readLines(pdf, page));
    return { lines: pages.flat(), bookmarks: await readBookmarks(pdf) };
  } catch (error) {
    throw error instanceof Error && error.name === 'PasswordException'
      ? new EncryptedError()
      : error;
  } finally {
    await loading.destroy();
  }
}

async function readLines(pdf: PDFDocumentProxy, page: number): Promise<Line[]> {
  const { items } = await (await pdf.getPage(page)).getTextContent();
  const lines: Line[] = [];
  let line: Line | undefined;
  for (const { str, height, transform, hasEOL } of items.filter(item => 'str' in item)) {
    if (str.trim()) {
      if (!line) lines.push((line = { text: '', page, baseline: transform[5], fontSize: height }));
      // The smallest size counts, so that a large initial or bracket makes no heading.
      line.fontSize = Math.min(line.fontSize, height);
    }
    if (line) line.text += str;
    if (hasEOL) line = undefined;
  }
  return lines
    .map(line => ({ ...line, text: cleanText(line.text.replace(LOOSE_UMLAUT, '$1\u0308')) }))
    .filter(({ text }) => text);
}

/** The outline's entries, without those that lead nowhere in the file. */
async function readBookmarks(pdf: PDFDocumentProxy): Promise<Bookmark[]> {
  const flatten = (item: OutlineItem): OutlineItem[] => [item, ...item.items.flatMap(flatten)];
  const outline = ((await pdf.getOutline()) ?? []).flatMap(flatten);
  const results = await Promise.allSettled(outline.map(item => resolveBookmark(pdf, item)));
  return results.flatMap(result => (result.status === 'fulfilled' ? result.value : []));
}

async function resolveBookmark(
  pdf: PDFDocumentProxy,
  { title, dest }: OutlineItem
): Promise<Bookmark> {
  const destination = typeof dest === 'string' ? await pdf.getDestination(dest) : dest;
  const [target, view, ...position] = destination ?? [];
  const pageIndex = typeof target === 'number' ? target : await pdf.getPageIndex(target);
  const tops: Record<string, number | null> = { XYZ: position[1], FitH: position[0] };
  return { title: cleanText(title), page: pageIndex + 1, top: tops[view.name] ?? Infinity };
}
