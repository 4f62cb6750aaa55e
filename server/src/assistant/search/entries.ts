import type { BookletFormat, Passage } from '@fernleaf/contract';

import { createPlaceFinder, type PlaceFinder } from './place-finder';

export interface BookletPassages {
  bookletId: string;
  title: string;
  formats: Partial<Record<BookletFormat, Passage[]>>;
}

export interface IndexedBooklet {
  id: string;
  title: string;
  /** The one format whose text is searched and quoted. */
  format: BookletFormat;
  otherFormats: PlaceFinder[];
}

/** A passage that can be an answer. */
export interface Entry {
  booklet: IndexedBooklet;
  passage: Passage;
  /** The booklet's title and the headings above the passage, which are searched along with it. */
  headings: string;
  /** Counted from 0 through the whole course. */
  sectionNumber: number;
}

// Markup keeps its headings and paragraphs, and has no page headers amid its text.
const CLEANEST_FIRST: BookletFormat[] = ['html', 'epub', 'pdf'];
const MIN_SHARE_OF_TEXT = 0.7;

export async function listEntries(booklets: BookletPassages[]): Promise<Entry[]> {
  const entries: Entry[] = [];
  for (const { bookletId, title, formats } of booklets) {
    const format = chooseFormat(formats);
    const booklet: IndexedBooklet = { id: bookletId, title, format, otherFormats: [] };
    for (const other of CLEANEST_FIRST) {
      if (other !== format && formats[other])
        booklet.otherFormats.push(await createPlaceFinder(other, formats[other]));
    }

    let parentHeading = '';
    for (const passage of formats[format] ?? []) {
      // A lone heading answers nothing, but it says what the next passage is about.
      if (passage.text === passage.section) {
        parentHeading = passage.text === title ? '' : passage.text;
        continue;
      }
      const last = entries.at(-1);
      const continues = last?.booklet === booklet && last.passage.section === passage.section;
      entries.push({
        booklet,
        passage,
        headings: `${title} ${parentHeading} ${passage.section}`,
        sectionNumber: (last?.sectionNumber ?? -1) + (continues ? 0 : 1),
      });
      parentHeading = '';
    }
  }
  return entries;
}

/** The cleanest format, unless it holds only a part of the booklet. */
function chooseFormat(formats: BookletPassages['formats']): BookletFormat {
  const lengthOf = (format: BookletFormat): number =>
    (formats[format] ?? []).reduce((sum, { text }) => sum + text.length, 0);
  const enough = MIN_SHARE_OF_TEXT * Math.max(...CLEANEST_FIRST.map(lengthOf));
  return CLEANEST_FIRST.find(format => lengthOf(format) >= enough) ?? 'pdf';
}
