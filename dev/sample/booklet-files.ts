import escape from 'escape-html';
import { strToU8, zipSync } from 'fflate';

interface Section {
  heading: string;
  paragraphs: string[];
}

export interface Manuscript {
  title: string;
  language: string;
  sections: Section[];
}

/** Reads the little Markdown that the samples use: a title, headings and paragraphs. */
export function parseManuscript(markdown: string, language: string): Manuscript {
  const [titleLine = '', ...chapters] = markdown.trim().split(/\s+## /);
  const sections = chapters.map(chapter => {
    const [heading = '', ...paragraphs] = chapter.split(/(?:\r?\n){2}/);
    return { heading, paragraphs };
  });
  return { title: titleLine.replace('# ', ''), language, sections };
}

function markupOf({ heading, paragraphs }: Section): string {
  return `<h2>${escape(heading)}</h2>${paragraphs.map(text => `<p>${escape(text)}</p>`).join('\n')}`;
}

export function toHtml({ title, language, sections }: Manuscript): string {
  return `<!doctype html><html lang="${language}"><meta charset="utf-8"><title>${escape(title)}</title>
<h1>${escape(title)}</h1>${sections.map(markupOf).join('\n')}</html>`;
}

const CONTAINER = `<container version="1.0" xmlns="urn:oasis:names:tc:opendocument:xmlns:container">
<rootfiles><rootfile full-path="EPUB/package.opf" media-type="application/oebps-package+xml"/></rootfiles>
</container>`;

export function toEpub({ title, language, sections }: Manuscript): Uint8Array {
  const xml = (text: string): Uint8Array =>
    strToU8(`<?xml version="1.0" encoding="utf-8"?>\n${text}`);
  const page = (body: string): Uint8Array =>
    xml(`<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops" lang="${language}">
<head><title>${escape(title)}</title></head><body>${body}</body></html>`);
  const each = (line: (name: string, section: Section) => string): string =>
    sections.map((section, index) => line(`part${index}`, section)).join('\n');

  const contents = each(
    (name, { heading }) => `<li><a href="${name}.xhtml">${escape(heading)}</a></li>`
  );
  const parts = sections.map((section, index) => [
    `EPUB/part${index}.xhtml`,
    page(markupOf(section)),
  ]);
  return zipSync({
    mimetype: [strToU8('application/epub+zip'), { level: 0 }],
    'META-INF/container.xml': xml(CONTAINER),
    'EPUB/package.opf':
      xml(`<package xmlns="http://www.idpf.org/2007/opf" version="3.0" unique-identifier="id">
<metadata xmlns:dc="http://purl.org/dc/elements/1.1/">
<dc:identifier id="id">${escape(title)}</dc:identifier><dc:title>${escape(title)}</dc:title>
<dc:language>${language}</dc:language><meta property="dcterms:modified">2027-01-01T00:00:00Z</meta>
</metadata>
<manifest><item id="nav" href="nav.xhtml" media-type="application/xhtml+xml" properties="nav"/>
${each(name => `<item id="${name}" href="${name}.xhtml" media-type="application/xhtml+xml"/>`)}</manifest>
<spine>${each(name => `<itemref idref="${name}"/>`)}</spine></package>`),
    'EPUB/nav.xhtml': page(`<nav epub:type="toc"><ol>${contents}</ol></nav>`),
    ...Object.fromEntries(parts),
  });
}
