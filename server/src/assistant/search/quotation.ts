import type { Passage } from '@fernleaf/contract';

import { splitSentences } from '../../booklet-parser/sentences';
import { termsOf, wordsOf, type Language } from './terms';

export interface Quotation {
  text: string;
  passage: Passage;
}

interface Candidate extends Quotation {
  firstSentence: string;
}

export const MAX_QUOTATION_LENGTH = 400;

// An answer tends to stand in or after the sentence that echoes the question, seldom before it.
const FIRST_SENTENCE_BONUS = 0.3;
const AFTER_CLAUSE = /(?<=[,;:] )/;

/** Gives a function that picks the stretch of some passages that holds most of the question. */
export function createQuoter(
  termWeights: Map<string, number>,
  language: Language
): (passages: Passage[]) => Quotation | undefined {
  const askedOfWord = new Map<string, string[]>();

  function askedIn(text: string): Set<string> {
    const asked = new Set<string>();
    for (const word of wordsOf(text)) {
      const terms =
        askedOfWord.get(word) ?? termsOf(word, language).filter(term => termWeights.has(term));
      askedOfWord.set(word, terms);
      for (const term of terms) asked.add(term);
    }
    return asked;
  }

  return passages => {
    const candidates = passages.flatMap(listCandidates).map(({ text, passage, firstSentence }) => ({
      quotation: { text, passage },
      inWhole: askedIn(text),
      inFirst: askedIn(firstSentence),
    }));

    // A term that is all over these passages does not tell where in them to look.
    const localWeights = new Map(
      [...termWeights].map(([term, weight]) => {
        const sentenceCount = candidates.filter(({ inFirst }) => inFirst.has(term)).length;
        return [term, weight / Math.sqrt(sentenceCount || 1)];
      })
    );
    const weigh = (terms: Set<string>): number =>
      [...terms].reduce((sum, term) => sum + (localWeights.get(term) ?? 0), 0);

    const [best] = candidates
      .map(({ quotation, inWhole, inFirst }) => ({
        quotation,
        score: weigh(inWhole) + FIRST_SENTENCE_BONUS * weigh(inFirst),
      }))
      .sort((a, b) => b.score - a.score);
    return best?.quotation;
  };
}

/** From each sentence on, as many clauses as fit. */
function listCandidates(passage: Passage): Candidate[] {
  const heading = `${passage.section}\n`;
  const body = passage.text.slice(passage.text.startsWith(heading) ? heading.length : 0);
  const sentences = splitSentences(body, MAX_QUOTATION_LENGTH);
  const clauses = sentences.map(sentence => sentence.split(AFTER_CLAUSE));

  return sentences.map((firstSentence, start) => {
    let text = '';
    for (const clause of clauses.slice(start).flat()) {
      if (text.length + clause.trimEnd().length > MAX_QUOTATION_LENGTH) break;
      text += clause;
    }
    return { text: text.trim(), passage, firstSentence };
  });
}
