import type { Passage } from '@fernleaf/contract';

/** A heading, paragraph, list item or table row, with its section and place. */
export interface Block extends Passage {
  startsSection: boolean;
}

export const NO_PLACE = { page: null, href: null, anchor: null, cfi: null };

export class EncryptedError extends Error {}

const LIGATURE = /[\uFB00-\uFB06]/g;
const INVISIBLE = /(?!\s)[\p{Control}\p{Surrogate}\u00AD\u200B\u2060-\u2064]/gu;

/** Only ligatures are taken apart: NFKC on the whole text would also turn 10² into 102. */
export function cleanText(text: string): string {
  return text
    .replace(INVISIBLE, '')
    .replace(LIGATURE, ligature => ligature.normalize('NFKC'))
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();
}
