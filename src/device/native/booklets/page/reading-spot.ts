/** Page script: follows the paragraph at the top of the screen, and keeps it there. */
export const READING_SPOT = String.raw`
const HEADINGS = 'h1, h2, h3, h4, h5, h6';
const BLOCKS = HEADINGS + ', p, li, dt, dd, pre, tr, figure, blockquote, div';
const FOLLOW_EVERY_MS = 150;
const GAP_ABOVE = 8;

const isDrawn = element => element.getBoundingClientRect().height > 0;
const tidy = text => text.replace(/\s+/g, ' ').trim();
const titleOf = heading => tidy(heading.innerText).replace(/\s*¶$/, '');

function findHeadings() {
  const headings = Array.from(document.body.querySelectorAll(HEADINGS));
  return headings.filter(heading => isDrawn(heading) && titleOf(heading));
}

function findAnchor(name) {
  return name ? (document.getElementById(name) ?? document.getElementsByName(name)[0]) : null;
}

const follows = (one, other) =>
  other.compareDocumentPosition(one) & Node.DOCUMENT_POSITION_FOLLOWING;
const lastUpTo = (elements, limit) => elements.findLast(element => !follows(element, limit));

function createReadingSpot(onChange) {
  let paragraphs = [];
  let headings = [];
  let element = document.body;
  let shareRead = 0;
  let gapAbove = GAP_ABOVE;
  let settled = {};
  let followTimer = null;

  function settle() {
    clearTimeout(followTimer);
    followTimer = null;
    settled = { scrollY, width: root.clientWidth };
    const range = document.scrollingElement.scrollHeight - innerHeight;
    const firstParagraph = paragraphs.find(paragraph => element.contains(paragraph));
    const heading = lastUpTo(headings, firstParagraph ?? element);
    onChange({
      element,
      scrolled: range > 0 ? Math.min(Math.max(scrollY / range, 0), 1) : 1,
      section: heading ? titleOf(heading) : null,
    });
  }

  function follow() {
    const reachesScreen = paragraph => {
      const { bottom, height } = paragraph.getBoundingClientRect();
      return height > 0 && bottom > 2 * GAP_ABOVE;
    };
    element = paragraphs.find(reachesScreen) ?? paragraphs.findLast(isDrawn) ?? document.body;
    const { top, height } = element.getBoundingClientRect();
    gapAbove = Math.max(top, GAP_ABOVE);
    shareRead = (gapAbove - top) / Math.max(height, 1);
    settle();
  }

  // Links often lead to an empty or hidden marker.
  function paragraphAt(marker) {
    const drawn = paragraphs.filter(isDrawn);
    const next = drawn.find(paragraph => paragraph.contains(marker) || follows(paragraph, marker));
    return next ?? drawn.at(-1) ?? document.body;
  }

  function scrollToSpot() {
    const { top, height } = element.getBoundingClientRect();
    scrollBy(0, top + shareRead * height - gapAbove);
  }

  function restore() {
    if (settled.scrollY > 0) scrollToSpot();
    settle();
  }

  const hasTurned = () => root.clientWidth !== settled.width;

  function onScroll() {
    if (hasTurned()) restore();
    else if (scrollY !== settled.scrollY) followTimer ??= setTimeout(follow, FOLLOW_EVERY_MS);
  }

  // The phone was turned, or a picture or font arrived late.
  const reflows = new ResizeObserver(() => {
    if (hasTurned() || followTimer === null) restore();
  });

  return {
    announce: settle,

    watchBody() {
      const blocks = Array.from(document.body.querySelectorAll(BLOCKS));
      paragraphs = blocks.filter(block => !block.querySelector(BLOCKS));
      headings = findHeadings();
      reflows.disconnect();
      reflows.observe(document.body);
      addEventListener('scroll', onScroll, { passive: true });
    },

    // Without a target, this shows the start of the document.
    show(target) {
      target?.closest('details')?.setAttribute('open', '');
      if (target) {
        element = isDrawn(target) ? target : paragraphAt(target);
        shareRead = 0;
        gapAbove = GAP_ABOVE;
        scrollToSpot();
        settle();
      } else {
        scrollTo(0, 0);
        follow();
      }
    },

    keepThrough(change) {
      if (scrollY !== settled.scrollY) follow();
      change();
      restore();
    },
  };
}
`;
