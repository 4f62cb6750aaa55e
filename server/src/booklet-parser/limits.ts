import { MB } from '@fernleaf/contract';

/** What one file may cost. Past either limit, its process is killed. */
export interface ProcessLimits {
  seconds: number;
  memoryMb: number;
}

export const PREPARATION_LIMITS: ProcessLimits = { seconds: 60, memoryMb: 2_048 };
export const EXTRACTION_LIMITS: ProcessLimits = { seconds: 90, memoryMb: 1_024 };

export const MAX_PASSAGE_LENGTH = 1_000;
export const MAX_TEXT_LENGTH = 20_000_000;
export const MAX_PASSAGES = 50_000;
export const MAX_PDF_PAGES = 5_000;
export const MAX_EPUB_ENTRIES = 20_000;
export const MAX_EPUB_DOCUMENT_BYTES = 20 * MB;
export const MAX_EPUB_UNPACKED_BYTES = 100 * MB;

/** A longer id does not fit into a `Place`. */
export const MAX_ANCHOR_LENGTH = 1_000;

export class ParserLimitError extends Error {
  override name = 'ParserLimitError';
}
