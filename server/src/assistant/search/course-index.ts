import { placeOfPassage, type Passage, type Source } from '@fernleaf/contract';

import { listEntries, type BookletPassages, type Entry, type IndexedBooklet } from './entries';
import { quote, type Quotation } from './quotation';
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

/** A question that scores less is refused. It was fitted with `npm run bench:assistant`. */
export const MIN_SCORE = 1.18;

const MAX_SOURCES = 3;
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
      const words = wordsToSearch(question, language);
      const topic = words.filter(language.isTopical);
      if (topic.length === 0) return null;

      const { matches, termWeights } = rank(words);
      const [best] = matches;
      if (!best || (best.score < MIN_SCORE && !holdsAll(best.entry, topic, language))) return null;

      const found = bestOfEachSection(matches).map(match => ({
        booklet: match.entry.booklet,
        quotation: quote(passagesAround(match, entries), termWeights, language),
      }));
      return {
        quotation: found[0]?.quotation.text ?? '',
        sources: found.flatMap(({ booklet, quotation }) => sourceOf(booklet, quotation) ?? []),
        passages: found.map(({ quotation }) =>
          quotation.passages.map(({ text }) => text).join('\n')
        ),
      };
    },
  };
}

/** Asking words are left out, unless one of them is what is asked about: "What is the mean?" */
function wordsToSearch(question: string, { isAsking, isTopical }: Language): string[] {
  const words = wordsOf(question);
  const rest = words.filter(word => !isAsking(word));
  return rest.some(isTopical) ? rest : words;
}

/** A question on the course's very subject scores low, because its words are everywhere. */
function holdsAll({ headings, passage }: Entry, words: string[], { stemOf }: Language): boolean {
  const stems = new Set(wordsOf(`${headings} ${passage.text}`).map(stemOf));
  return words.every(word => stems.has(stemOf(word)));
}

function bestOfEachSection(matches: Match[]): Match[] {
  const chosen = new Map<string, Match>();
  for (const match of matches) {
    if (chosen.size === MAX_SOURCES) break;
    const { booklet, passage } = match.entry;
    const key = JSON.stringify([booklet.id, passage.section]);
    if (!chosen.has(key)) chosen.set(key, match);
  }
  return [...chosen.values()];
}

/** The matching passage and those beside it, as far as they are in its section and on its page. */
function passagesAround({ entry, position }: Match, entries: Entry[]): Passage[] {
  return entries
    .slice(Math.max(0, position - 1), position + 2)
    .filter(({ sectionNumber }) => sectionNumber === entry.sectionNumber)
    .map(({ passage }) => passage)
    .filter(({ page, href }) => page === entry.passage.page && href === entry.passage.href);
}

function sourceOf(
  booklet: IndexedBooklet,
  { text, passages: [passage] }: Quotation
): Source | undefined {
  return (
    passage && {
      bookletId: booklet.id,
      bookletTitle: booklet.title,
      section: passage.section,
      places: [
        placeOfPassage(booklet.format, passage),
        ...booklet.otherFormats.flatMap(format => format.find(text) ?? []),
      ],
    }
  );
}

function sizeOfEntries(entries: Entry[]): number {
  const booklets = [...new Set(entries.map(({ booklet }) => booklet))];
  return [
    ...entries.map(({ passage }) => BYTES_PER_ENTRY + 2 * passage.text.length),
    ...booklets.flatMap(({ otherFormats }) => otherFormats.map(({ sizeBytes }) => sizeBytes)),
  ].reduce((sum, bytes) => sum + bytes, 0);
}
