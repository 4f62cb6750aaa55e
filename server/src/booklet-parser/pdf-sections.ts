import { foldText } from '@fernleaf/contract';

import type { Bookmark, Line } from './pdf-file';

/** For each line with which a section begins, that section's title. */
export type SectionStarts = Map<Line, string>;

const MIN_HEADING_SCALE = 1.15;
const MAX_HEADING_LENGTH = 150;

/** Sections come from the outline or, where there is none, from lines in larger type. */
export function findSectionStarts(lines: Line[], bookmarks: Bookmark[]): SectionStarts {
  return bookmarks.length > 0 ? followOutline(lines, bookmarks) : followLargeType(lines);
}

export function median(numbers: number[]): number {
  return numbers.toSorted((a, b) => a - b)[Math.floor((numbers.length - 1) / 2)] ?? 0;
}

function followOutline(lines: Line[], bookmarks: Bookmark[]): SectionStarts {
  const starts: SectionStarts = new Map();
  for (const { title, page, top } of bookmarks) {
    const below = lines.filter(
      line => line.page === page && line.baseline <= top + line.fontSize / 2
    );
    // In columns, or if the bookmark names only the page, the height does not single out a line.
    const heading = below.find(({ text }) => lettersOf(text) === lettersOf(title));
    const start = heading ?? below[0] ?? lines.find(line => line.page > page);
    if (start) starts.set(start, title);
  }
  return starts;
}

function followLargeType(lines: Line[]): SectionStarts {
  const runs: { first: Line; text: string }[] = [];
  for (const line of lines) {
    const run = runs.at(-1);
    if (run?.first.page === line.page && run.first.fontSize === line.fontSize)
      run.text += ` ${line.text}`;
    else runs.push({ first: line, text: line.text });
  }

  const minSize = MIN_HEADING_SCALE * median(lines.map(({ fontSize }) => fontSize));
  const headings = runs.filter(
    ({ first, text }) =>
      first.fontSize >= minSize && text.length <= MAX_HEADING_LENGTH && /\p{L}{2}/u.test(text)
  );
  return new Map(headings.map(({ first, text }) => [first, text]));
}

function lettersOf(text: string): string {
  return foldText(text).replace(/\P{L}/gu, '');
}
