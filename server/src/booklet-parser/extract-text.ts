import { stat } from 'node:fs/promises';

import {
  MAX_BOOKLET_BYTES,
  type BookletFormat,
  type Passage,
  type TextStatus,
} from '@fernleaf/contract';

import { EncryptedError, type Block } from './blocks';
import { readEpub } from './epub-blocks';
import { readHtml } from './markup-blocks';
import { gatherPassages } from './passages';
import { readPdf } from './pdf-blocks';

export interface ExtractedText {
  status: Exclude<TextStatus, 'pending'>;
  passages: Passage[];
}

const READERS: Record<BookletFormat, (path: string) => AsyncIterable<Block>> = {
  pdf: readPdf,
  epub: readEpub,
  html: readHtml,
};

export async function extractText(format: BookletFormat, path: string): Promise<ExtractedText> {
  // A missing file is the server's fault and worth a retry, so that rejects and gives no status.
  const { size } = await stat(path);
  if (size > MAX_BOOKLET_BYTES) return { status: 'unreadable', passages: [] };

  try {
    const passages = await gatherPassages(READERS[format](path));
    return { status: passages.length > 0 ? 'ready' : 'no-text', passages };
  } catch (error) {
    return { status: error instanceof EncryptedError ? 'encrypted' : 'unreadable', passages: [] };
  }
}
