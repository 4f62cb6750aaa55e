import EPUBJS from '@epubjs-react-native/core/lib/commonjs/epubjs';
import JSZIP from '@epubjs-react-native/core/lib/commonjs/jszip';

import { EPUB_ARCHIVE } from './epub-archive';
import { EPUB_CFI } from './epub-cfi';
import { EPUB_CHAPTER } from './epub-chapter';
import { readerScript } from './reader';

const POLICY = [
  "default-src 'none'",
  "style-src 'unsafe-inline'",
  'img-src blob: data:',
  'font-src blob: data:',
  'media-src blob: data:',
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

/** The empty page that chapters are shown in. Its address belongs to no host and no file. */
export const EPUB_PAGE = {
  baseUrl: 'https://booklet.invalid/',
  html: `<!doctype html>
<html>
  <head>
    <meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="${POLICY}">
    <meta name="viewport" content="width=device-width, initial-scale=1">
  </head>
  <body></body>
</html>`,
};

const EPUB_BOOKLET = `
const placeAt = ({ href, anchor = null, cfi = null }) => ({ format: 'epub', href, anchor, cfi });
const sizeOf = chapters => chapters.reduce((total, chapter) => total + chapter.size, 0);

async function openBooklet() {
  const archive = await openArchive();
  const { chapters } = archive;
  const chapterAt = href => chapters.find(chapter => chapter.href === href);
  const before = chapter => chapters.slice(0, chapters.indexOf(chapter));
  const after = chapter => chapters.slice(chapters.indexOf(chapter) + 1);
  const isLinear = chapter => chapter.isLinear;
  const contents = archive.outline
    .filter(({ title, target }) => title && chapterAt(target.href))
    .map(({ title, depth, target }) => ({ title, depth, place: placeAt(target) }));
  const nameOf = chapter => contents.find(({ place }) => place.href === chapter.href)?.title;
  let current = null;

  // These stand outside the body, where they count in no CFI.
  function linkTo(chapter) {
    const link = document.createElement('chapter-link');
    link.setAttribute('role', 'link');
    link.tabIndex = 0;
    link.textContent = nameOf(chapter) ?? before(chapter).length + 1 + ' / ' + chapters.length;
    link.onclick = () => commands.goTo({ place: placeAt(chapter) });
    link.onkeydown = ({ key }) => {
      if (key === 'Enter') link.click();
    };
    return link;
  }

  async function turnTo(chapter) {
    await mountChapter(archive, chapter.href);
    current = chapter;
    for (const link of root.querySelectorAll(':scope > chapter-link')) link.remove();
    const previous = before(chapter).findLast(isLinear);
    const next = after(chapter).find(isLinear);
    if (previous) document.body.before(linkTo(previous));
    if (next) document.body.after(linkTo(next));
    typeset();
    spot.watchBody();
  }

  return {
    contents,

    async show(place) {
      const wanted = chapterAt(place?.href);
      const chapter = wanted ?? chapters.find(isLinear) ?? chapters[0];
      if (chapter !== current) await turnTo(chapter);
      spot.show(wanted && (findCfi(place.cfi) ?? findAnchor(place.anchor)));
    },

    placeOfLink(address) {
      const target = resolveAddress(address, current.href);
      return chapterAt(target.href) ? placeAt(target) : null;
    },

    whereaboutsOf: ({ element, scrolled, section }) => ({
      place: placeAt({
        href: current.href,
        anchor: element.closest('[id]')?.id,
        cfi: cfiOf(element, current),
      }),
      progress: (sizeOf(before(current)) + scrolled * current.size) / sizeOf(chapters),
      section: section ?? nameOf(current) ?? null,
    }),
  };
}
`;

export const EPUB_SCRIPT = readerScript(
  [JSZIP, EPUBJS, EPUB_ARCHIVE, EPUB_CHAPTER, EPUB_CFI, EPUB_BOOKLET].join('\n;')
);
