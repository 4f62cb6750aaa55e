import { countGraphemes } from 'unicode-segmenter/grapheme';

export type TextProblem = 'empty' | 'too-long';

// The longest emoji has 15 UTF-16 units. The bound stops one letter from carrying endless accents.
const MAX_UNITS_PER_CHARACTER = 16;

const BLANK = /^[\s\u200B-\u200D\u2060]*$/;

/** Counts as a person would: a flag, a family emoji or a letter with its accent is one. */
export function countCharacters(text: string): number {
  return countGraphemes(text.trim());
}

export function findTextProblem(text: string, maxLength: number): TextProblem | null {
  if (BLANK.test(text)) return 'empty';
  if (text.length <= maxLength) return null;
  if (text.length > maxLength * MAX_UNITS_PER_CHARACTER) return 'too-long';
  return countCharacters(text) > maxLength ? 'too-long' : null;
}

/** The form in which texts are compared when case and accents should not matter. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F\u00AD]/g, '')
    .toLowerCase()
    .replaceAll('ß', 'ss');
}
