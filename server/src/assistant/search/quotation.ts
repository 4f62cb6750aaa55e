import type { Passage } from '@fernleaf/contract';

import { splitSentences } from '../../booklet-parser/sentences';

import { termsOf, wordsOf, type Language } from './terms';

export interface Quotation {
  text: string;
  /** The passages that it was taken from, in order. */
  passages: Passage[];
}

interface Clause {
  text: string;
  passage: Passage;
  /** Those of the question's terms that the clause holds. */
  terms: string[];
}

type Sentence = Clause[];

export const MAX_QUOTATION_LENGTH = 400;

// An answer tends to stand in or after the sentence that echoes the question, seldom before it.
const LEAD_SENTENCE_BONUS = 0.3;
const AFTER_CLAUSE = /(?<=[,;:] )/;

/** The stretch of some consecutive passages that holds most of the question. */
export function quote(
  passages: Passage[],
  termWeights: Map<string, number>,
  language: Language
): Quotation {
  const termsIn = (text: string): string[] =>
    wordsOf(text).flatMap(word => termsOf(word, language).filter(term => termWeights.has(term)));
  const sentences = passages.flatMap(passage =>
    sentencesOf(passage).map(sentence =>
      sentence.split(AFTER_CLAUSE).map(text => ({ text, passage, terms: termsIn(text) }))
    )
  );

  const weigh = createScales(sentences, termWeights);
  let best: Clause[] = [];
  let bestScore = -1;
  sentences.forEach((sentence, lead) => {
    const stretch = stretchAround(sentences, lead);
    const score = weigh(stretch) + LEAD_SENTENCE_BONUS * weigh(sentence);
    if (score > bestScore) [best, bestScore] = [stretch, score];
  });
  return { text: textOf(best), passages: [...new Set(best.map(({ passage }) => passage))] };
}

/** Without the heading, which the source shows anyway. */
function sentencesOf({ section, text }: Passage): string[] {
  const body = text.startsWith(`${section}\n`) ? text.slice(section.length + 1) : text;
  return splitSentences(`${body}\n`, MAX_QUOTATION_LENGTH);
}

/** A term weighs less the more of these sentences hold it, as it does not tell where to look. */
function createScales(
  sentences: Sentence[],
  termWeights: Map<string, number>
): (clauses: Clause[]) => number {
  const spread = new Map<string, number>();
  for (const term of sentences.flatMap(distinctTerms))
    spread.set(term, (spread.get(term) ?? 0) + 1);
  const weightOf = (term: string): number =>
    (termWeights.get(term) ?? 0) / Math.sqrt(spread.get(term) ?? 1);
  return clauses => distinctTerms(clauses).reduce((sum, term) => sum + weightOf(term), 0);
}

/** From the lead sentence on as many clauses as fit, then earlier sentences of its paragraph. */
function stretchAround(sentences: Sentence[], lead: number): Clause[] {
  const fits = (clauses: Clause[]): boolean => textOf(clauses).length <= MAX_QUOTATION_LENGTH;
  const stretch: Clause[] = [];
  for (const clause of sentences.slice(lead).flat()) {
    if (!fits([...stretch, clause])) break;
    stretch.push(clause);
  }
  for (const sentence of sentences.slice(0, lead).reverse()) {
    const endsParagraph = sentence.at(-1)?.text.endsWith('\n');
    if (endsParagraph || !fits([...sentence, ...stretch])) break;
    stretch.unshift(...sentence);
  }
  return stretch;
}

function distinctTerms(clauses: Clause[]): string[] {
  return [...new Set(clauses.flatMap(({ terms }) => terms))];
}

function textOf(clauses: Clause[]): string {
  return clauses
    .map(({ text }) => text)
    .join('')
    .trim();
}
