// A line break, or the space after a closing mark. Not before a small letter, and not after an
// abbreviation, a single letter or a small number, as in "z. B." and "3. Mai".
const SENTENCE_GAP =
  /\n|(?<=[.!?]["'”“’»«)]?)(?<!(?:^|[\s.(])(?:\p{L}|\d{1,2}|Dr|Mrs?|St|Nr|bzw|ca|vgl)\.) (?![\p{Ll}])/gu;

/** Cuts a text into sentences of at most `maxLength`, which joined together give the text again. */
export function splitSentences(text: string, maxLength: number): string[] {
  const ends = [...text.matchAll(SENTENCE_GAP)].map(gap => gap.index + 1);
  return [0, ...ends].flatMap((start, index) =>
    cutToLength(text.slice(start, ends[index]), maxLength)
  );
}

/** Cuts between words where there are any, and never within a surrogate pair. */
export function cutToLength(text: string, maxLength: number): string[] {
  const pieces: string[] = [];
  let rest = text;
  while (rest.length > maxLength) {
    const head = rest.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
    const length = head.lastIndexOf(' ') + 1 || head.length;
    pieces.push(rest.slice(0, length));
    rest = rest.slice(length);
  }
  return rest ? [...pieces, rest] : pieces;
}
