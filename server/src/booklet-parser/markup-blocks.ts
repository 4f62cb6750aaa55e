import { readFile } from 'node:fs/promises';

import { isTag, isText, type Document, type Element } from 'domhandler';
import { parseDocument } from 'htmlparser2';

import { BLOCK_TAGS, HEADING_TAGS } from './block-tags';
import { cleanText, NO_PLACE, type Block } from './blocks';
import { MAX_ANCHOR_LENGTH } from './limits';

export interface MarkupBlock extends Pick<Block, 'text' | 'section' | 'startsSection' | 'anchor'> {
  /** The steps from the root element to the block, as a CFI counts them: `/4/2/14`. */
  steps: string;
}

const UNREAD_TAGS = new Set([
  'head',
  'nav',
  'title',
  'script',
  'style',
  'template',
  'annotation',
  'annotation-xml',
  'rt',
]);
const SPACED_TAGS = new Set(['br', 'td', 'th', 'mtd', 'text']);

export async function* readHtml(path: string): AsyncGenerator<Block> {
  const document = parseDocument(await readFile(path, 'utf8'));
  for (const { steps, ...block } of findBlocks(document, '')) yield { ...NO_PLACE, ...block };
}

/** The text of an HTML or XHTML document. Up to its first heading, it is in `openSection`. */
export function findBlocks(document: Document, openSection: string): MarkupBlock[] {
  const blocks: MarkupBlock[] = [];
  let section = openSection;
  let anchor: string | null = null;
  let blockSteps = '';
  let open: Pick<MarkupBlock, 'text' | 'anchor' | 'steps'> | null = null;

  function write(text: string): void {
    if (open) open.text += text;
    else if (text.trim()) open = { text, anchor, steps: blockSteps };
  }

  function endBlock(isHeading: boolean): void {
    const text = cleanText(open?.text ?? '');
    if (open && text) {
      if (isHeading) section = text;
      blocks.push({ ...open, text, section, startsSection: isHeading });
    }
    open = null;
  }

  function visit(element: Element, steps: string, inHeading: boolean): void {
    const tag = localName(element);
    if (UNREAD_TAGS.has(tag) || 'hidden' in element.attribs) return;

    const isBlock = BLOCK_TAGS.has(tag) && !inHeading;
    const outerSteps = blockSteps;
    if (isBlock) {
      endBlock(false);
      if (!isInBareRow(element)) blockSteps = steps;
    } else if (SPACED_TAGS.has(tag) || BLOCK_TAGS.has(tag)) {
      write(' ');
    }
    const { id } = element.attribs;
    if (id && id.length <= MAX_ANCHOR_LENGTH) anchor = id;

    let position = 0;
    for (const child of element.children) {
      if (isText(child)) write(child.data);
      if (!isTag(child)) continue;
      position += 2;
      visit(child, `${steps}/${position}`, inHeading || HEADING_TAGS.has(tag));
    }
    if (isBlock) endBlock(HEADING_TAGS.has(tag));
    blockSteps = outerSteps;
  }

  for (const root of document.children.filter(isTag)) visit(root, '', false);
  return blocks;
}

/** The reader gives such a row a `tbody`, so only the steps to its table can be relied on. */
function isInBareRow({ name, parent }: Element): boolean {
  if (!parent || !isTag(parent)) return false;
  return (name === 'tr' && parent.name === 'table') || isInBareRow(parent);
}

/** An element's name without its XML prefix. */
export function localName({ name }: Element): string {
  return name.slice(name.indexOf(':') + 1);
}
