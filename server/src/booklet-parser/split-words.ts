import type { Line } from './pdf-file';

const FIRST_PART = /(?<!\p{L})(\p{L}+)[-\u2010]$/u;
const COMPOUND = /(?<!\p{L})\p{L}+-\p{L}+/gu;

// As in "Ein- und Ausgabe" or "pre- and post-war".
const CONJUNCTION = /^(und|oder|bzw|sowie|and|or)$/;

/** Where a word is split over two lines, moves its second part up to the first. */
export function mendSplitWords(original: Line[]): Line[] {
  const lines = original.map(line => ({ ...line }));
  const compounds = new Set(lines.flatMap(({ text }) => text.toLowerCase().match(COMPOUND) ?? []));

  lines.forEach((line, index) => {
    const next = lines[index + 1];
    const first = FIRST_PART.exec(line.text)?.[1];
    const [rest, second] = /^(\p{L}+)\S*/u.exec(next?.text ?? '') ?? [];
    if (!next || !first || !rest || !second || CONJUNCTION.test(second)) return;

    const continuesWord = /^\p{Ll}/u.test(second);
    // What follows on a new page may be its header.
    if (!continuesWord && next.page !== line.page) return;

    const keepsHyphen = !continuesWord || compounds.has(`${first}-${second}`.toLowerCase());
    line.text = (keepsHyphen ? line.text : line.text.slice(0, -1)) + rest;
    next.text = next.text.slice(rest.length).trim();
  });
  return lines.filter(({ text }) => text);
}
