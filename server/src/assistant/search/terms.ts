import { foldText } from '@fernleaf/contract';
import { stemmer as stemEnglish } from '@orama/stemmers/english';
import { stemmer as stemGerman } from '@orama/stemmers/german';
import { stopwords as englishStopWords } from '@orama/stopwords/english';
import { stopwords as germanStopWords } from '@orama/stopwords/german';

export interface Language {
  /** The word's stem, marked so that it never equals a gram. */
  stemOf(word: string): string;
  /** Whether a word only makes the text a question: "how", "please", "explain". */
  isAsking(word: string): boolean;
  /** False for small words, such as "of" and "the". */
  isTopical(word: string): boolean;
}

const GRAM_LENGTH = 4;
const ROUGH_STEM_LENGTH = 6;
const WORD = /\p{Ideographic}|[\p{L}\p{M}\p{N}]{1,64}/gu;

const ENGLISH_ASKING_WORDS = `what which who whom when where why how do does did
  can could please you me tell explain describe define mean understand happen happens`;
const GERMAN_ASKING_WORDS = `was welche welcher welches welchem welchen wer wen wem wann wo wie
  warum wieso weshalb wofür wozu womit wodurch
  bitte kannst du mir erklär erkläre erklären beschreibe definiere bedeutet versteht
  verstehe passiert`;

const ENGLISH_FILLERS = [...englishStopWords, 'a', 'many', 'much'];
const GERMAN_FILLERS = [...germanStopWords, 'viele', 'gibt', 'wurde', 'wurden'];

// As in "Groesse" or "Pruefung", but not in "Quelle" or "Steuer".
const SPELT_OUT_UMLAUT = /(?<![aeiouq])([aou])e/g;

const LANGUAGES = new Map([
  ['en', knownLanguage(stemEnglish, ENGLISH_ASKING_WORDS, ENGLISH_FILLERS)],
  ['de', knownLanguage(stemTypedGerman, GERMAN_ASKING_WORDS, GERMAN_FILLERS)],
]);

const OTHER_LANGUAGE: Language = {
  stemOf: word => `=${word.slice(0, ROUGH_STEM_LENGTH)}`,
  isAsking: () => false,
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

function stemTypedGerman(word: string): string {
  return stemGerman(word.replace(SPELT_OUT_UMLAUT, '$1'));
}

function knownLanguage(
  stem: (word: string) => string,
  asking: string,
  fillers: string[]
): Language {
  const askingWords = new Set(wordsOf(asking));
  const fillerWords = new Set(fillers.flatMap(wordsOf));
  return {
    stemOf: word => `=${stem(word)}`,
    isAsking: word => askingWords.has(word),
    isTopical: word => !fillerWords.has(word),
  };
}
