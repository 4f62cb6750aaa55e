import { NO_PLACE, type Block } from './blocks';
import { readPdfFile, type Line } from './pdf-file';
import { findSectionStarts, median } from './pdf-sections';
import { mendSplitWords } from './split-words';

const PARAGRAPH_GAP_SCALE = 1.25;
const TYPE_CHANGE_SCALE = 1.1;
const BULLET = /^[•●▪◦]/;
const CONTENTS_ROW = /(\. ?){6}\d+$/;

export async function* readPdf(path: string): AsyncGenerator<Block> {
  const file = await readPdfFile(path);
  const lines = mendSplitWords(file.lines.filter(isRunningText));
  const sectionStarts = findSectionStarts(lines, file.bookmarks);
  const usualGap = median(
    lines.map((line, index) => gapBetween(lines[index - 1] ?? line, line)).filter(gap => gap > 0)
  );

  let block: Block | undefined;
  for (const [index, line] of lines.entries()) {
    const title = sectionStarts.get(line);
    const above = lines[index - 1];
    const isAtHeading = title !== undefined || block?.text === block?.section;
    if (block && above && !isAtHeading && continuesParagraph(above, line, usualGap)) {
      block.text += ` ${line.text}`;
      continue;
    }
    if (block) yield block;
    const section = title ?? block?.section ?? '';
    block = {
      ...NO_PLACE,
      page: line.page,
      section,
      startsSection: title !== undefined,
      text: line.text,
    };
  }
  if (block) yield block;
}

/** Neither a page number nor a row of the table of contents. */
function isRunningText({ text, page }: Line, index: number, lines: Line[]): boolean {
  const isAtEdge = lines[index - 1]?.page !== page || lines[index + 1]?.page !== page;
  return !(isAtEdge && /^\d+$/.test(text)) && !CONTENTS_ROW.test(text);
}

function continuesParagraph(above: Line, line: Line, usualGap: number): boolean {
  if (above.page !== line.page || BULLET.test(line.text)) return false;
  if (/^\p{Ll}/u.test(line.text)) return true;
  return (
    gapBetween(above, line) <= PARAGRAPH_GAP_SCALE * usualGap &&
    above.fontSize <= TYPE_CHANGE_SCALE * line.fontSize
  );
}

function gapBetween(above: Line, below: Line): number {
  return above.baseline - below.baseline;
}
