import { strToU8, zipSync } from 'fflate';

const SENTENCE = 'A fern unrolls one frond at a time, and keeps the older ones green. ';

export const PICTURE =
  '<svg xmlns="http://www.w3.org/2000/svg" width="2000" height="100"><circle r="90"/></svg>';

/** Sixty paragraphs that begin "Roots 1:", "Roots 2:" and so on, with the ids `Roots-1`, … */
function paragraphs(name: string) {
  return Array.from(
    { length: 60 },
    (_, index) => `<p id="${name}-${index + 1}">${name} ${index + 1}: ${SENTENCE.repeat(3)}</p>`
  ).join('');
}

/** Markup that tries to run, which would change the title, and to call on `origin`. */
export function prying(origin: string) {
  return `
    <script>document.title = 'ran'</script>
    <script src="${origin}/script"></script>
    <img src="${origin}/img" srcset="${origin}/srcset 2x" onerror="document.title = 'ran'"/>
    <svg xmlns="http://www.w3.org/2000/svg" onload="document.title = 'ran'">
      <image href="${origin}/svg"/>
    </svg>
    <p onclick="document.title = 'ran'"><a href="javascript:void(document.title = 'ran')">Run</a></p>
    <iframe src="${origin}/frame"></iframe>
    <iframe srcdoc="&lt;script>parent.document.title = 'ran'&lt;/script>"></iframe>
    <object data="${origin}/object"></object>
    <video src="${origin}/video" poster="${origin}/poster"></video>
    <link rel="stylesheet" href="${origin}/sheet"/>
    <link rel="preconnect" href="${origin}"/>
    <meta http-equiv="refresh" content="0; url=${origin}/refresh"/>
    <style>@import url(${origin}/import); p { background: url(${origin}/background) }</style>`;
}

export function xhtml(body: string, head = '') {
  return `<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops">
    <head><title>Ferns</title>${head}</head><body>${body}</body></html>`;
}

export const ROOTS = 'EPUB/text/roots.xhtml';
export const FRONDS = 'EPUB/text/große wedel.xhtml';

/** A book of two chapters. `opening` starts the first; a file that is given as null is left out. */
export function epub({ opening = '', css = '', files = {} as Record<string, string | null> } = {}) {
  const head = '<link rel="stylesheet" href="../style.css"/>';
  const entries = Object.entries({
    mimetype: 'application/epub+zip',
    'META-INF/container.xml': `<container xmlns="urn:oasis:names:tc:opendocument:xmlns:container">
      <rootfiles><rootfile full-path="EPUB/package.opf"/></rootfiles></container>`,
    'EPUB/package.opf': `<package xmlns="http://www.idpf.org/2007/opf" version="3.0">
      <metadata/>
      <manifest>
        <item id="nav" href="nav.xhtml" media-type="application/xhtml+xml" properties="nav"/>
        <item id="roots" href="text/roots.xhtml" media-type="application/xhtml+xml"/>
        <item id="fronds" href="text/gro%C3%9Fe%20wedel.xhtml" media-type="application/xhtml+xml"/>
      </manifest>
      <spine><itemref idref="roots"/><itemref idref="fronds"/></spine></package>`,
    'EPUB/nav.xhtml': xhtml(`<nav epub:type="toc"><ol>
      <li><a href="text/roots.xhtml">Roots</a></li>
      <li><a href="text/große%20wedel.xhtml">Fronds</a>
        <ol><li><a href="text/große%20wedel.xhtml#spores">Spores</a></li></ol></li></ol></nav>`),
    'EPUB/style.css': css,
    'EPUB/images/100% fern.svg': PICTURE,
    [ROOTS]: xhtml(`<h1>Roots</h1>${opening}${paragraphs('Roots')}`, head),
    [FRONDS]: xhtml(
      `<h1>Fronds</h1>${paragraphs('Fronds')}<section id="spores"><h2>Spores</h2>${paragraphs('Spores')}</section>`,
      head
    ),
    ...files,
  });
  const present = entries.filter(([, text]) => text !== null);
  return zipSync(Object.fromEntries(present.map(([name, text]) => [name, strToU8(text)])));
}

/** The same book as one page, before the server has prepared it. */
export function html({ opening = '', css = '' } = {}) {
  return xhtml(
    `<h1>Roots</h1>${opening}${paragraphs('Roots')}<h1>Fronds</h1>${paragraphs('Fronds')}
     <section id="spores"><h2>Spores</h2>${paragraphs('Spores')}</section>`,
    `<meta charset="utf-8"/><style>${css}</style>`
  );
}
