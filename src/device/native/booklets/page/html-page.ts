import { readerScript } from './reader';

export const HTML_SCRIPT = readerScript(`
function openBooklet() {
  typeset();
  spot.watchBody();

  const placeAt = anchor => ({ format: 'html', anchor });
  const anchors = Array.from(document.body.querySelectorAll('[id]:not(svg *)'));
  const headings = findHeadings().filter(heading => heading.id);
  const levels = Array.from(new Set(headings.map(heading => heading.localName))).sort();

  return {
    contents: headings.map(heading => ({
      title: titleOf(heading),
      depth: levels.indexOf(heading.localName),
      place: placeAt(heading.id),
    })),

    show: place => spot.show(findAnchor(place?.anchor)),

    placeOfLink(address) {
      if (!address.startsWith('#')) return null;
      const anchor = unescapeUrl(address.slice(1));
      return findAnchor(anchor) || anchor === '' || anchor === 'top' ? placeAt(anchor) : null;
    },

    whereaboutsOf: ({ element, scrolled, section }) => ({
      place: placeAt(lastUpTo(anchors, element)?.id ?? ''),
      progress: scrolled,
      section,
    }),
  };
}
`);
