/** Page script: makes one document of the book, with its styles and pictures, the page's body. */
export const EPUB_CHAPTER = String.raw`
const NEVER_SHOWN = 'script, iframe, frame, embed, meta, base, link, style';
const CSS_IMPORT = /@import\s+(?:url\(\s*)?["']?([^"')\s;]+)[^;]*;/g;
const CSS_URL = /url\(\s*["']?([^"')]+?)["']?\s*\)/g;

// The parser shapes the tree that CFIs count in, so the file's name picks it, as on the server.
function parseChapter(text, href) {
  if (!/<(html|body|svg)[\s>]/i.test(text)) throw new Error('The chapter is damaged or encrypted.');
  const asHtml = () => new DOMParser().parseFromString(text, 'text/html');
  const asXhtml = () => new DOMParser().parseFromString(text, 'application/xhtml+xml');
  const [byName, otherwise] = /\.html?$/.test(href) ? [asHtml, asXhtml] : [asXhtml, asHtml];
  const ifWhole = parsed =>
    parsed.body?.hasChildNodes() && !parsed.querySelector('parsererror') ? parsed : null;
  return ifWhole(byName()) ?? ifWhole(otherwise()) ?? asHtml();
}

function ownFile(archive, address, from) {
  if (!address || hasScheme(address) || /^(#|\/\/)/.test(address)) return null;
  const { href } = resolveAddress(address, from);
  return archive.fileAt(href) ? href : null;
}

async function replaceEach(text, pattern, replace) {
  const replacements = await Promise.all(Array.from(text.matchAll(pattern), replace));
  return text.replace(pattern, () => replacements.shift());
}

// 'trail' holds the files that led to this CSS, ending with the one that it is written in.
async function inlineCss(archive, css, trail) {
  const readImport = ([, address]) => readCss(archive, address, trail);
  const whole = await replaceEach(css, CSS_IMPORT, readImport);
  return replaceEach(whole, CSS_URL, async ([written, address]) => {
    const href = ownFile(archive, address, trail.at(-1));
    return href ? 'url(' + (await archive.urlOf(href)) + ')' : written;
  });
}

async function readCss(archive, address, trail) {
  const href = ownFile(archive, address, trail.at(-1));
  if (!href || trail.includes(href)) return '';
  const css = await archive.fileAt(href).async('string');
  return inlineCss(archive, css.trim(), [...trail, href]);
}

function collectStyles(archive, source, href) {
  const sheets = source.querySelectorAll('style, link[rel~="stylesheet"]:not([rel~="alternate"])');
  return Promise.all(Array.from(sheets, async sheet => {
    const style = document.createElement('style');
    style.media = sheet.getAttribute('media') ?? '';
    style.textContent = sheet.localName === 'style'
      ? await inlineCss(archive, sheet.textContent, [href])
      : await readCss(archive, sheet.getAttribute('href'), [href]);
    return style;
  }));
}

function linkMedia(archive, body, from) {
  const media = body.querySelectorAll('img, image, audio, video, source');
  return Promise.all(Array.from(media, async element => {
    element.removeAttribute('srcset');
    for (const attribute of Array.from(element.attributes)) {
      if (!['src', 'href', 'poster'].includes(attribute.localName)) continue;
      const href = ownFile(archive, attribute.value, from);
      if (href) attribute.value = await archive.urlOf(href);
    }
  }));
}

// The page's policy stops scripts and requests, but not a refresh or a hint to connect early.
function disarm(body) {
  for (const element of body.querySelectorAll(NEVER_SHOWN)) {
    // CFIs count elements, so each leaves an empty one in its place.
    element.replaceWith(document.createElement('template'));
  }
  // The name of one of these would hide the document's property of that name.
  for (const element of body.querySelectorAll('img, form, object')) element.removeAttribute('name');
}

let chapterStyles = [];

async function mountChapter(archive, href) {
  const source = parseChapter(await archive.fileAt(href).async('string'), href);
  const body = source.querySelector('body');
  const styles = await collectStyles(archive, source, href);
  disarm(body);
  await linkMedia(archive, body, href);

  for (const style of chapterStyles) style.remove();
  chapterStyles = styles;
  document.head.append(...styles);
  const { lang, dir, className } = source.documentElement;
  Object.assign(root, { lang: lang || archive.language, dir, className });
  document.body.replaceWith(body);
}
`;
