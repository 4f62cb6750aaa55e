import { buffer } from 'node:stream/consumers';

import yauzl, { type Entry } from 'yauzl';

import { decodeMarkup } from './decode-markup';
import {
  MAX_EPUB_DOCUMENT_BYTES,
  MAX_EPUB_ENTRIES,
  MAX_EPUB_UNPACKED_BYTES,
  ParserLimitError,
} from './limits';

export interface EpubArchive {
  has(name: string): boolean;
  readText(name: string): Promise<string>;
  close(): void;
}

/** Reads the archive's directory. An entry is unpacked only when it is asked for. */
export async function openArchive(path: string): Promise<EpubArchive> {
  // An EPUB's names are UTF-8 whether or not the archive says so.
  const zip = await yauzl.openPromise(path, { autoClose: false, decodeStrings: false });
  const entries = new Map<string, Entry>();
  try {
    if (zip.entryCount > MAX_EPUB_ENTRIES)
      throw new ParserLimitError('The EPUB has too many files.');
    for await (const entry of zip.eachEntry()) {
      entries.set(entry.fileNameRaw.toString('utf8').normalize(), entry);
    }
  } catch (error) {
    zip.close();
    throw error;
  }

  let unpackedBytes = 0;
  return {
    has: name => entries.has(name.normalize()),

    async readText(name) {
      const entry = entries.get(name.normalize());
      if (!entry) throw new Error(`The EPUB lacks ${name}.`);

      // The stated size can be relied on, because yauzl stops an entry that outgrows it.
      unpackedBytes += entry.uncompressedSize;
      if (
        entry.uncompressedSize > MAX_EPUB_DOCUMENT_BYTES ||
        unpackedBytes > MAX_EPUB_UNPACKED_BYTES
      ) {
        throw new ParserLimitError('The EPUB unpacks to too much text.');
      }
      return decodeMarkup(await buffer(await zip.openReadStreamPromise(entry)));
    },

    close: () => zip.close(),
  };
}
