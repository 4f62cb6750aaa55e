import { stat } from 'node:fs/promises';

import { MAX_HTML_BOOKLET_BYTES, MB, type BookletFormat } from '@fernleaf/contract';

import type { ExtractedText } from './extract-text';
import {
  EXTRACTION_LIMITS,
  ParserLimitError,
  PREPARATION_LIMITS,
  type ProcessLimits,
} from './limits';
import type { PreparedHtml } from './prepare-html';
import { createProcessPool } from './process-pool';

export { ParserLimitError, type ExtractedText, type PreparedHtml };

export interface BookletParser {
  /** Null if the file is not HTML. Rejects with `ParserLimitError` past a limit. */
  prepareHtml(sourcePath: string, targetPath: string): Promise<PreparedHtml | null>;
  /** For `html`, the path is that of a prepared file. */
  extractText(format: BookletFormat, path: string): Promise<ExtractedText>;
  /** Ends the processes. Work that is under way is rejected. */
  close(): Promise<void>;
}

export function createBookletParser(limits: Partial<ProcessLimits> = {}): BookletParser {
  // Two pools, so that an upload never waits behind a slow extraction.
  const uploads = createProcessPool({ ...PREPARATION_LIMITS, ...limits });
  const extractions = createProcessPool({ ...EXTRACTION_LIMITS, ...limits });

  return {
    async prepareHtml(sourcePath, targetPath) {
      if ((await stat(sourcePath)).size > MAX_HTML_BOOKLET_BYTES) {
        throw new ParserLimitError(
          `An HTML booklet may have at most ${MAX_HTML_BOOKLET_BYTES / MB} MB.`
        );
      }
      return uploads.run('prepareHtml', sourcePath, targetPath);
    },

    async extractText(format, path) {
      try {
        return await extractions.run('extractText', format, path);
      } catch (error) {
        if (error instanceof ParserLimitError) return { status: 'unreadable', passages: [] };
        throw error;
      }
    },

    async close() {
      await Promise.all([uploads.close(), extractions.close()]);
    },
  };
}
