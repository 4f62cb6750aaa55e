import { placeOfPassage, type Passage, type Source } from '@fernleaf/contract';

import { listEntries, type BookletPassages, type Entry, type IndexedBooklet } from './entries';
import { createQuoter, type Quotation } from './quotation';
import { createRanker, type Match } from './ranking';
import { indexSentences } from './sentence-index';
import { languageOf, wordsOf, type Language } from './terms';

export type { BookletPassages };

export interface Finding {
  /** At most 400 characters, word for word from the first source. */
  quotation: string;
  sources: Source[];
  /** The text at each source, for a language model to answer from. */
  passages: string[];
}

export interface CourseIndex {
  /** An estimate of the memory that the index keeps, its passages included. */
  sizeBytes: number;
  /** Null if the material has no answer. */
  answer(question: string): Finding | null;
}

export const MIN_SCORE = 1.14;

const MAX_SOURCES = 3;
const MIN_SHARE_OF_BEST_SCORE = 0.6;
const BYTES_PER_ENTRY = 600;
const BYTES_PER_INDEX = 4_000;

export async function buildCourseIndex(
  booklets: BookletPassages[],
  languageTag: string
): Promise<CourseIndex> {
  const language = languageOf(languageTag);
  const entries = await listEntries(booklets);
  const sentenceIndex = await indexSentences(entries, language);
  const rank = createRanker(entries, sentenceIndex, language);

  return {
    sizeBytes: BYTES_PER_INDEX + sentenceIndex.sizeBytes + sizeOfEntries(entries),

    answer(question) {
      const words = wordsOf(question);
      const topic = words.filter(language.isTopical);
      if (topic.length === 0) return null;

      const { matches, termWeights } = rank(words);
      const [best] = matches;
      if (!best || (best.score < MIN_SCORE && !holdsAll(best.entry, topic, language))) return null;

      const quote = createQuoter(termWeights, language);
      const found = bestOfEachSection(matches, best.score * MIN_SHARE_OF_BEST_SCORE).flatMap(
        match => {
          const quotation = quote(passagesAround(match, entries));
          return quotation
            ? { ...quotation, source: sourceOf(match.entry.booklet, quotation) }
            : [];
        }
      );
      if (!found[0]) return null;
      return {
        quotation: found[0].text,
        sources: found.map(({ source }) => source),
        passages: found.map(({ passage }) => passage.text),
      };
    },
  };
}

/** A question on the course's very subject scores low, because its words are everywhere. */
function holdsAll({ headings, passage }: Entry, words: string[], { stemOf }: Language): boolean {
  const stems = new Set(wordsOf(`${headings} ${passage.text}`).map(stemOf));
  return words.every(word => stems.has(stemOf(word)));
}

function bestOfEachSection(matches: Match[], minScore: number): Match[] {
  const chosen = new Map<string, Match>();
  for (const match of matches) {
    if (chosen.size === MAX_SOURCES || match.score < minScore) break;
    const key = JSON.stringify([match.entry.booklet.id, match.entry.passage.section]);
    if (!chosen.has(key)) chosen.set(key, match);
  }
  return [...chosen.values()];
}

/** The matching passage first, then those beside it in its section. */
function passagesAround({ entry, position }: Match, entries: Entry[]): Passage[] {
  return [entry, entries[position - 1], entries[position + 1]].flatMap(near =>
    near?.sectionNumber === entry.sectionNumber ? near.passage : []
  );
}

function sourceOf(booklet: IndexedBooklet, { text, passage }: Quotation): Source {
  return {
    bookletId: booklet.id,
    bookletTitle: booklet.title,
    section: passage.section,
    places: [
      placeOfPassage(booklet.format, passage),
      ...booklet.otherFormats.flatMap(format => format.find(text) ?? []),
    ],
  };
}

function sizeOfEntries(entries: Entry[]): number {
  const booklets = [...new Set(entries.map(({ booklet }) => booklet))];
  return [
    ...entries.map(({ passage }) => BYTES_PER_ENTRY + 2 * passage.text.length),
    ...booklets.flatMap(({ otherFormats }) => otherFormats.map(({ sizeBytes }) => sizeBytes)),
  ].reduce((sum, bytes) => sum + bytes, 0);
}
