import {
  BOOKLET_FORMATS,
  placeOfPassage,
  type BookletFormat,
  type Passage,
  type Source,
} from '@fernleaf/contract';

import { stemsIn, wordsOf } from './terms';

export interface BookletPassages {
  bookletId: string;
  title: string;
  formats: Partial<Record<BookletFormat, Passage[]>>;
}

export interface Finding {
  quotation: string;
  sources: Source[];
  passages: string[];
}

export interface CourseIndex {
  sizeBytes: number;
  answer(question: string): Finding | null;
}

export async function buildCourseIndex(
  booklets: BookletPassages[],
  language: string
): Promise<CourseIndex> {
  const stemsOf = (text: string): string[] =>
    wordsOf(text)
      .filter(word => word.length > 4)
      .flatMap(stemsIn(language));
  const entries = booklets.flatMap(booklet =>
    BOOKLET_FORMATS.flatMap(format =>
      (booklet.formats[format] ?? []).map(passage => ({
        booklet,
        format,
        passage,
        stems: new Set(stemsOf(passage.text)),
      }))
    )
  );
  return {
    sizeBytes: 1 + entries.length * 8_000,
    answer(question) {
      const asked = stemsOf(question);
      const [best] = entries
        .map(entry => ({ ...entry, hits: asked.filter(stem => entry.stems.has(stem)).length }))
        .sort((a, b) => b.hits - a.hits);
      if (!best || best.hits * 2 <= asked.length) return null;
      const { booklet, format, passage } = best;
      const places = [placeOfPassage(format, passage)];
      return {
        quotation: passage.text.slice(0, 400),
        sources: [
          {
            bookletId: booklet.bookletId,
            bookletTitle: booklet.title,
            section: passage.section,
            places,
          },
        ],
        passages: [passage.text],
      };
    },
  };
}
