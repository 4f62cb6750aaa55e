import { foldText } from '@fernleaf/contract';
import { stemmer as stemEnglish } from '@orama/stemmers/english';
import { stemmer as stemGerman } from '@orama/stemmers/german';
import { stopwords as englishStopWords } from '@orama/stopwords/english';
import { stopwords as germanStopWords } from '@orama/stopwords/german';

export interface Language {
  /** The word's stem, marked so that it never equals a gram. */
  stemOf(word: string): string;
  /** Whether a word says what a question is about, rather than that it is a question. */
  isTopical(word: string): boolean;
}

const GRAM_LENGTH = 4;
const WORD = /\p{Ideographic}|[\p{L}\p{M}\p{N}]{1,64}/gu;

const ENGLISH_ASKING_WORDS = 'a please tell explain describe define mean many much';
const GERMAN_ASKING_WORDS = `bitte kannst erklär erkläre erklären beschreibe definiere bedeutet
  versteht viele gibt wer wen wem wann warum wieso weshalb wofür wozu womit wodurch wurde wurden`;

const LANGUAGES = new Map([
  ['en', knownLanguage(stemEnglish, [...englishStopWords, ENGLISH_ASKING_WORDS])],
  ['de', knownLanguage(stemGerman, [...germanStopWords, GERMAN_ASKING_WORDS])],
]);

const OTHER_LANGUAGE: Language = {
  stemOf: word => `=${word}`,
  isTopical: word => !/^\p{Lowercase}{1,3}$/u.test(word),
};

export function languageOf(tag: string): Language {
  return LANGUAGES.get(tag.toLowerCase().replace(/[-_].*/, '')) ?? OTHER_LANGUAGE;
}

export function wordsOf(text: string): string[] {
  return foldText(text).match(WORD) ?? [];
}

/** Overlapping runs of letters, by which parts of compounds and misspelt words are found. */
export function gramsOf(word: string): string[] {
  const padded = ` ${word} `;
  const grams = [padded.slice(0, GRAM_LENGTH)];
  for (let end = GRAM_LENGTH + 1; end <= padded.length; end += 1) {
    grams.push(padded.slice(end - GRAM_LENGTH, end));
  }
  return grams;
}

/** The terms under which a word is found. */
export function termsOf(word: string, language: Language): string[] {
  return [language.stemOf(word), ...gramsOf(word)];
}

function knownLanguage(stem: (word: string) => string, fillers: string[]): Language {
  const fillerWords = new Set(fillers.flatMap(wordsOf));
  return { stemOf: word => `=${stem(word)}`, isTopical: word => !fillerWords.has(word) };
}
