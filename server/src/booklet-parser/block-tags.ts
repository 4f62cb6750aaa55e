export const HEADING_TAGS = new Set(['h1', 'h2', 'h3', 'h4', 'h5', 'h6']);

/** Elements that begin a new line of text. */
export const BLOCK_TAGS = new Set([
  ...HEADING_TAGS,
  ...['p', 'pre', 'blockquote', 'address', 'center', 'div', 'hr', 'body'],
  ...['ul', 'ol', 'li', 'dl', 'dt', 'dd', 'table', 'caption', 'tr'],
  ...['main', 'article', 'section', 'aside', 'header', 'footer', 'nav'],
  ...['figure', 'figcaption', 'details', 'summary', 'fieldset', 'legend'],
]);
