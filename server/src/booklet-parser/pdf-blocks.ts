import { readFile } from 'node:fs/promises';

import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { cleanText, EncryptedError, NO_PLACE, type Block } from './blocks';

export async function* readPdf(path: string): AsyncGenerator<Block> {
  const data = new Uint8Array(await readFile(path));
  const loading = getDocument({ data, isEvalSupported: false, verbosity: VerbosityLevel.ERRORS });
  try {
    const pdf = await loading.promise;
    for (let page = 1; page <= pdf.numPages; page += 1) {
      const { items } = await (await pdf.getPage(page)).getTextContent();
      const text = cleanText(
        items.map(item => ('str' in item ? item.str + (item.hasEOL ? ' ' : '') : '')).join('')
      );
      if (text) yield { ...NO_PLACE, page, section: '', startsSection: false, text };
    }
  } catch (error) {
    throw error instanceof Error && error.name === 'PasswordException'
      ? new EncryptedError()
      : error;
  } finally {
    await loading.destroy();
  }
}
