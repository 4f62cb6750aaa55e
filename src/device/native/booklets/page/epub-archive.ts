/** Page script: takes the book's bytes from the app, and opens them with epub.js. */
export const EPUB_ARCHIVE = String.raw`
async function receiveFile() {
  const parts = [];
  let offset = 0;
  for (;;) {
    const { base64 } = await new Promise(resolve => {
      commands.bytes = resolve;
      tell({ type: 'read', offset });
    });
    if (base64 === '') return new Blob(parts).arrayBuffer();
    const binary = atob(base64);
    parts.push(new Uint8Array(binary.length).map((_, index) => binary.charCodeAt(index)));
    offset += binary.length;
  }
}

// Where an address that is written in the file at 'from' leads, from the archive's root.
function resolveAddress(address, from) {
  const base = 'https://archive.invalid/' + from.split('/').map(encodeURIComponent).join('/');
  const { pathname, hash } = new URL(address, base);
  return { href: unescapeUrl(pathname.slice(1)), anchor: unescapeUrl(hash.slice(1)) || null };
}

async function openArchive() {
  const book = ePub({ replacements: 'none' });
  // Left alone, epub.js never settles when the table of contents is missing or damaged.
  const loadNavigation = book.loadNavigation.bind(book);
  book.loadNavigation = packaging => loadNavigation(packaging).catch(() => {});
  await book.open(await receiveFile(), 'binary');
  const navigation = await book.loaded.navigation;

  const { packagePath } = book.container;
  const { navPath, ncxPath } = book.packaging;
  const fileAt = href => book.archive.zip.file(href);

  const chapters = book.spine.spineItems.flatMap(item => {
    const { href } = resolveAddress(item.href, packagePath);
    // JSZip tells a file's size nowhere else without unpacking it.
    const size = fileAt(href)?._data.uncompressedSize;
    return size ? [{ href, size, cfiBase: item.cfiBase, isLinear: item.linear }] : [];
  });

  // epub.js roots an EPUB 3's links in the package's folder, and leaves an EPUB 2's as written.
  const targetOf = href => navPath
    ? resolveAddress(href.replace(/^\//, ''), packagePath)
    : resolveAddress(href, resolveAddress(ncxPath, packagePath).href);
  const flatten = (items, depth) => items.flatMap(({ label, href, subitems }) => [
    { title: tidy(label), depth, target: targetOf(href) },
    ...flatten(subitems, depth + 1),
  ]);

  return {
    language: book.packaging.metadata.language,
    chapters,
    outline: flatten(navigation?.toc ?? [], 0),
    fileAt,
    urlOf: href => book.archive.createUrl('/' + encodeURIComponent(href)),
  };
}
`;
