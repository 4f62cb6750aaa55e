import { MAX_TITLE_LENGTH, type Passage } from '@fernleaf/contract';

import type { Block } from './blocks';
import { MAX_PASSAGE_LENGTH, MAX_PASSAGES, MAX_TEXT_LENGTH, ParserLimitError } from './limits';
import { cutToLength, splitSentences } from './sentences';

/** Joins short blocks, a line each, and cuts long ones between sentences. */
export async function gatherPassages(blocks: AsyncIterable<Block>): Promise<Passage[]> {
  const passages: Passage[] = [];
  let textLength = 0;

  for await (const { startsSection, ...block } of blocks) {
    const last = passages.at(-1);
    if (last && !startsSection && canJoin(last, block)) {
      last.text += `\n${block.text}`;
    } else {
      const section = cutToLength(block.section, MAX_TITLE_LENGTH)[0]?.trim() ?? '';
      for (const text of cutBlock(block.text)) passages.push({ ...block, section, text });
    }

    textLength += block.text.length;
    if (textLength > MAX_TEXT_LENGTH || passages.length > MAX_PASSAGES) {
      throw new ParserLimitError('The file holds too much text.');
    }
  }
  return passages;
}

function canJoin(passage: Passage, next: Passage): boolean {
  return (
    passage.page === next.page &&
    passage.href === next.href &&
    passage.text.length + next.text.length < MAX_PASSAGE_LENGTH
  );
}

function cutBlock(text: string): string[] {
  const pieces: string[] = [];
  let piece = '';
  for (const sentence of splitSentences(text, MAX_PASSAGE_LENGTH)) {
    if (piece.length + sentence.length > MAX_PASSAGE_LENGTH) {
      pieces.push(piece.trim());
      piece = '';
    }
    piece += sentence;
  }
  return [...pieces, piece.trim()].filter(Boolean);
}
