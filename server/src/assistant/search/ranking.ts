import type { Entry } from './entries';
import { Scope } from './scope';
import type { SentenceIndex } from './sentence-index';
import { gramsOf, termsOf, type Language } from './terms';

export interface Match {
  entry: Entry;
  /** The entry's position in the course. */
  position: number;
  score: number;
}

export interface Ranking {
  /** The best entry and those that come near it, in that order. */
  matches: Match[];
  /** How much each of the question's terms tells one sentence from another. */
  termWeights: Map<string, number>;
}

const NEIGHBOURS_EACH_WAY = 3;
const FILLER_EMPHASIS = 0.5;
const GRAMS_SHARE = 0.4;
const MIN_SHARE_OF_BEST = 0.6;

/**
 * Scores each entry in four scopes (its best sentence, itself, itself with its neighbours, and its
 * section), once by stems and once by grams, and takes the mean.
 */
export function createRanker(
  entries: Entry[],
  index: SentenceIndex,
  language: Language
): (words: string[]) => Ranking {
  const { entryOfSentence, wordsInSentence, sentencesOfTerm } = index;
  const neighboursOf = entries.map((_, position) => findNeighbours(entries, position));
  const firstNeighbour = neighboursOf.map(neighbours => Math.min(...neighbours));
  const lastNeighbour = neighboursOf.map(neighbours => Math.max(...neighbours));
  const sectionOf = entries.map(({ sectionNumber }) => sectionNumber);

  const wordsInEntry = sumInto(wordsInSentence, sentence => [entryOfSentence[sentence] ?? 0]);
  const sentences = new Scope(wordsInSentence);
  const passages = new Scope(wordsInEntry);
  const surroundings = new Scope(sumInto(wordsInEntry, position => neighboursOf[position] ?? []));
  const sections = new Scope(sumInto(wordsInEntry, position => [sectionOf[position] ?? 0]));
  const scopes = [sentences, passages, surroundings, sections];

  function countTerm(term: string): void {
    for (const sentencesOfWord of sentencesOfTerm.get(term) ?? []) {
      for (const sentence of sentencesOfWord) {
        sentences.count(sentence, 1);
        passages.count(entryOfSentence[sentence] ?? 0, 1);
      }
    }
    passages.forEachCounted((position, times) => {
      sections.count(sectionOf[position] ?? 0, times);
      const last = lastNeighbour[position] ?? 0;
      for (let near = firstNeighbour[position] ?? 0; near <= last; near += 1) {
        surroundings.count(near, times);
      }
    });
  }

  function addScores(matches: Match[], share: number): void {
    const bestSentence = new Float32Array(entries.length);
    entryOfSentence.forEach((position, sentence) => {
      bestSentence[position] = Math.max(bestSentence[position] ?? 0, sentences.scoreOf(sentence));
    });
    for (const match of matches) {
      const sum =
        (bestSentence[match.position] ?? 0) +
        passages.scoreOf(match.position) +
        surroundings.scoreOf(match.position) +
        sections.scoreOf(match.entry.sectionNumber);
      match.score += (share * sum) / scopes.length;
    }
  }

  return words => {
    const topic = words.filter(language.isTopical);
    const topicalTerms = new Set(topic.flatMap(word => termsOf(word, language)));
    const kindsOfTerm = [
      { terms: words.map(language.stemOf), share: 1 - GRAMS_SHARE },
      { terms: topic.flatMap(gramsOf), share: GRAMS_SHARE },
    ];

    const matches = entries.map((entry, position) => ({ entry, position, score: 0 }));
    const termWeights = new Map<string, number>();
    for (const { terms, share } of kindsOfTerm) {
      for (const scope of scopes) scope.reset();
      for (const term of new Set(terms)) {
        const isTopical = topicalTerms.has(term);
        countTerm(term);
        if (isTopical) termWeights.set(term, sentences.rarityOfCounted());
        for (const scope of scopes) scope.scoreCounted(isTopical ? 1 : FILLER_EMPHASIS);
      }
      addScores(matches, share);
    }
    return { matches: keepBest(matches), termWeights };
  };
}

function keepBest(matches: Match[]): Match[] {
  const bestScore = matches.reduce((best, { score }) => Math.max(best, score), 0);
  return matches
    .filter(({ score }) => score > bestScore * MIN_SHARE_OF_BEST)
    .sort((a, b) => b.score - a.score);
}

/** The positions near an entry within its booklet, its own among them. */
function findNeighbours(entries: Entry[], position: number): number[] {
  const neighbours: number[] = [];
  for (let step = -NEIGHBOURS_EACH_WAY; step <= NEIGHBOURS_EACH_WAY; step += 1) {
    if (entries[position + step]?.booklet === entries[position]?.booklet)
      neighbours.push(position + step);
  }
  return neighbours;
}

/** The lengths of larger units, from those of the parts that belong to them. */
function sumInto(partLengths: number[], unitsOf: (part: number) => number[]): number[] {
  const lengths: number[] = [];
  partLengths.forEach((length, part) => {
    for (const unit of unitsOf(part)) lengths[unit] = (lengths[unit] ?? 0) + length;
  });
  return lengths;
}
