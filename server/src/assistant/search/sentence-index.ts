import { splitSentences } from '../../booklet-parser/sentences';

import type { Entry } from './entries';
import { forEachInTurns } from './in-turns';
import { MAX_QUOTATION_LENGTH } from './quotation';
import { termsOf, wordsOf, type Language } from './terms';

/** Sentences and entries are known by their numbers, counted from 0 through the whole course. */
export interface SentenceIndex {
  sizeBytes: number;
  entryOfSentence: number[];
  wordsInSentence: number[];
  /** For each word that has the term, the sentences in which that word occurs. */
  sentencesOfTerm: Map<string, number[][]>;
}

const BYTES_PER_LIST = 220;
const BYTES_PER_ITEM = 10;

export async function indexSentences(entries: Entry[], language: Language): Promise<SentenceIndex> {
  const entryOfSentence: number[] = [];
  const wordsInSentence: number[] = [];
  let sizeBytes = 0;

  function append<Item>(lists: Map<string, Item[]>, key: string, item: Item): void {
    const list = lists.get(key);
    if (list) list.push(item);
    else lists.set(key, [item]);
    sizeBytes += list ? BYTES_PER_ITEM : BYTES_PER_LIST;
  }

  const sentencesOfWord = new Map<string, number[]>();
  await forEachInTurns(entries.entries(), ([entryNumber, { headings, passage }]) => {
    for (const sentence of [headings, ...splitSentences(passage.text, MAX_QUOTATION_LENGTH)]) {
      const words = wordsOf(sentence);
      for (const word of words) append(sentencesOfWord, word, entryOfSentence.length);
      entryOfSentence.push(entryNumber);
      wordsInSentence.push(words.length);
      sizeBytes += 2 * BYTES_PER_ITEM;
    }
  });

  const sentencesOfTerm = new Map<string, number[][]>();
  await forEachInTurns(sentencesOfWord, ([word, sentences]) => {
    for (const term of termsOf(word, language)) append(sentencesOfTerm, term, sentences);
  });

  return { sizeBytes, entryOfSentence, wordsInSentence, sentencesOfTerm };
}
