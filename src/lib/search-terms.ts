import { foldText } from '@fernleaf/contract';

const WORD = /([\p{L}\p{N}\p{M}]+)/u;
const MAX_TERMS = 10;
const WORDS_BEFORE = 6;
const WORDS_IN_ALL = 26;

export interface ExcerptPart {
  text: string;
  isMatch: boolean;
}

/** Words stand at the odd indexes, and what lies between them at the even ones. */
function splitAtWords(text: string): string[] {
  return text.split(WORD);
}

/** Only words are searched for, so quotes, operators and emoji have no special meaning. */
export function termsOf(query: string): string[] {
  return splitAtWords(foldText(query))
    .filter((_, index) => index % 2 === 1)
    .slice(0, MAX_TERMS);
}

/** For titles and questions: each typed word occurs somewhere, ignoring case and accents. */
export function matchesQuery(text: string, query: string): boolean {
  const terms = termsOf(query);
  const wanted = terms.length > 0 ? terms : [query.trim()];
  const folded = foldText(text);
  return wanted.every(term => folded.includes(term));
}

/** The words around the place where the longest term, as the most telling one, first occurs. */
export function excerptOf(text: string, terms: string[]): ExcerptPart[] {
  const pieces = splitAtWords(text.replace(/\s+/g, ' '));
  const longest = terms.reduce((a, b) => (b.length > a.length ? b : a), '');
  const found = pieces.findIndex(piece => foldText(piece).startsWith(longest));
  const start = Math.max(0, found - 2 * WORDS_BEFORE);
  const end = start + 2 * WORDS_IN_ALL;
  const shown = [
    start > 1 ? '… ' : '',
    ...pieces.slice(start, end),
    end < pieces.length - 1 ? '…' : '',
  ];

  const parts: ExcerptPart[] = [];
  for (const piece of shown) {
    const isMatch = terms.some(term => foldText(piece).startsWith(term));
    const last = parts.at(-1);
    if (last?.isMatch === isMatch) last.text += piece;
    else parts.push({ text: piece, isMatch });
  }
  return parts;
}
