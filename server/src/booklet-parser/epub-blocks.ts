import { posix } from 'node:path';
import { unescape } from 'node:querystring';

import { isTag, type Document, type Element } from 'domhandler';
import { DomUtils, parseDocument } from 'htmlparser2';
import { parse } from 'parse5';
import { adapter } from 'parse5-htmlparser2-tree-adapter';

import { EncryptedError, type Block } from './blocks';
import { openArchive, type EpubArchive } from './epub-archive';
import { findBlocks, localName } from './markup-blocks';

interface SpineItem {
  href: string;
  /** The part of a CFI that names this document. */
  steps: string;
}

const CONTAINER = 'META-INF/container.xml';
const ENCRYPTION = 'META-INF/encryption.xml';

export async function* readEpub(path: string): AsyncGenerator<Block> {
  const archive = await openArchive(path);
  try {
    const spine = await readSpine(archive);
    // Obfuscated fonts are listed as encrypted too, so only the documents count.
    const encrypted = await readEncryptedNames(archive);
    if (spine.some(({ href }) => encrypted.has(href))) throw new EncryptedError();

    let section = '';
    for (const item of spine) {
      const document = parseAsReader(item.href, await archive.readText(item.href));
      for (const { steps, ...block } of findBlocks(document, section)) {
        section = block.section;
        yield { ...block, page: null, href: item.href, cfi: `epubcfi(${item.steps}!${steps})` };
      }
    }
  } finally {
    archive.close();
  }
}

async function readSpine(archive: EpubArchive): Promise<SpineItem[]> {
  const [rootFile] = elementsNamed('rootfile', await readXml(archive, CONTAINER));
  const packagePath = rootFile?.attribs['full-path'] ?? '';
  const contents = await readXml(archive, packagePath);
  const manifest = new Map(
    elementsNamed('item', contents).map(({ attribs }) => [attribs.id, attribs])
  );

  const [spine] = elementsNamed('spine', contents);
  if (!spine) throw new Error('The EPUB has no spine.');
  const spineStep = 2 * (DomUtils.getSiblings(spine).filter(isTag).indexOf(spine) + 1);

  const items = elementsNamed('itemref', contents).flatMap(({ attribs }, index) => {
    const item = manifest.get(attribs.idref);
    if (!item?.href) return [];
    const href = posix.join(posix.dirname(packagePath), unescape(item.href));
    return { href, steps: `/${spineStep}/${2 * (index + 1)}`, type: item['media-type'] };
  });
  const present = items.filter(({ href }) => archive.has(href));
  if (present.length === 0) throw new Error('The EPUB has none of its documents.');
  return present.filter(({ type }) => !type?.startsWith('image/'));
}

async function readEncryptedNames(archive: EpubArchive): Promise<Set<string>> {
  if (!archive.has(ENCRYPTION)) return new Set();
  const references = elementsNamed('CipherReference', await readXml(archive, ENCRYPTION));
  return new Set(references.map(({ attribs }) => unescape(attribs.URI ?? '')));
}

async function readXml(archive: EpubArchive, name: string): Promise<Document> {
  return parseDocument(await archive.readText(name), { xmlMode: true });
}

function elementsNamed(name: string, document: Document): Element[] {
  return DomUtils.findAll(element => localName(element) === name, document);
}

/** A CFI counts elements, so the tree must be epub.js's, which picks its parser by extension. */
function parseAsReader(href: string, markup: string): Document {
  return /\.html?$/.test(href)
    ? parse(markup, { treeAdapter: adapter })
    : parseDocument(markup, { recognizeSelfClosing: true, recognizeCDATA: true });
}
