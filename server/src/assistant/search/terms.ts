import { foldText } from '@fernleaf/contract';
import { stemmer as stemEnglish } from '@orama/stemmers/english';
import { stemmer as stemGerman } from '@orama/stemmers/german';

/** Turns a word into the terms under which it is found. */
export type TermsOf = (word: string) => string[];

const STEMMERS = new Map([
  ['en', stemEnglish],
  ['de', stemGerman],
]);

const GRAM_LENGTH = 4;
const WORD = /[\p{L}\p{M}\p{N}]{1,64}/gu;

export function wordsOf(text: string): string[] {
  return foldText(text).match(WORD) ?? [];
}

export function stemsIn(language: string): TermsOf {
  const stem = STEMMERS.get(language.toLowerCase().replace(/[-_].*/, ''));
  return word => [stem?.(word) ?? word];
}

export function gramsOf(word: string): string[] {
  const padded = ` ${word} `;
  const length = Math.max(1, padded.length - GRAM_LENGTH + 1);
  return Array.from({ length }, (_, start) => padded.slice(start, start + GRAM_LENGTH));
}
