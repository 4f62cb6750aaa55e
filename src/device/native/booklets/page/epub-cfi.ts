/** Page script: CFIs that name an element of a chapter's body, such as `epubcfi(/6/8!/4/2/14)`. */
export const EPUB_CFI = String.raw`
const withoutAssertions = cfi => cfi.replace(/\[.*?\]/g, '');

function cfiOf(element, chapter) {
  let steps = '';
  for (let node = element; node !== document.body; node = node.parentElement) {
    steps = '/' + 2 * (Array.from(node.parentElement.children).indexOf(node) + 1) + steps;
  }
  return 'epubcfi(' + withoutAssertions(chapter.cfiBase) + '!/4' + steps + ')';
}

function findCfi(cfi) {
  const steps = withoutAssertions(cfi ?? '').match(/!\/\d+\/([\d/]+)/)?.[1].split('/');
  // An odd step names text, which belongs to the element reached before it.
  const descend = (parent, step) => (step % 2 === 0 ? parent?.children[step / 2 - 1] : parent);
  return steps?.reduce(descend, document.body);
}
`;
