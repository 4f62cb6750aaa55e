import { placeOfPassage, type BookletFormat, type Passage, type Place } from '@fernleaf/contract';

import { forEachInTurns } from './in-turns';
import { wordsOf } from './terms';

/** Finds in one format of a booklet a text that was taken from another. */
export interface PlaceFinder {
  sizeBytes: number;
  find(text: string): Place | undefined;
}

const PIECE = /.{32}/g;
const BYTES_PER_PLACE = 150;

export async function createPlaceFinder(
  format: BookletFormat,
  passages: Passage[]
): Promise<PlaceFinder> {
  const starts: { offset: number; place: Place }[] = [];
  let letters = '';
  await forEachInTurns(passages, passage => {
    starts.push({ offset: letters.length, place: placeOfPassage(format, passage) });
    letters += lettersOf(passage.text);
  });

  return {
    sizeBytes: 2 * letters.length + BYTES_PER_PLACE * starts.length,

    find(text) {
      const whole = lettersOf(text);
      // A page break or a formula may interrupt the text here, so its pieces are tried as well.
      for (const sought of [whole, ...(whole.match(PIECE) ?? [])]) {
        const found = letters.indexOf(sought);
        if (found >= 0) return starts.findLast(({ offset }) => offset <= found)?.place;
      }
      return undefined;
    },
  };
}

/** Formats agree on their letters, but not on spaces, hyphens and bullets. */
function lettersOf(text: string): string {
  return wordsOf(text).join('');
}
