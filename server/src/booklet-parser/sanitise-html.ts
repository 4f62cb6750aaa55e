import createPurifier, { type Config } from 'dompurify';
import type { DOMWindow } from 'jsdom';

const RULES = {
  WHOLE_DOCUMENT: true,
  RETURN_DOM: true,
  // Exported formulas and diagrams need these. `use` can point only within the file.
  ADD_TAGS: ['semantics', 'annotation', 'use'],
  FORBID_TAGS: [
    ...['form', 'input', 'button', 'select', 'optgroup', 'option', 'datalist', 'textarea'],
    ...['audio', 'video', 'source', 'track', 'template', 'dialog'],
  ],
  FORBID_ATTR: ['srcset', 'download', 'action', 'poster'],
  // This would drop anchors such as "title" and "links". Names are dealt with below instead.
  SANITIZE_DOM: false,
} satisfies Config;

const PROLOG = /^(?:\s+|<\?[^>]*>|<!--[^]*?-->)*/;
const FIRST_TAG = /^<(?:!doctype\s+)?([a-z][a-z\d]*)[\s/>]/i;
const LAST_TAG_AFTER_TEXT = /^[\p{L}\p{N}][^]*<\/([a-z][a-z\d]*)>\s*$/iu;

// XHTML may close these in their start tag. Read as HTML, they would swallow the rest of the file.
const SELF_CLOSED = /<(title|script|style|textarea|iframe|a)((?:\s[^<>]*["'])?\s*)\/>/gi;

let window: DOMWindow | undefined;

/** The markup as a document without anything active, or null if it is not HTML. */
export async function sanitiseHtml(markup: string): Promise<Document | null> {
  window ??= new (await import('jsdom')).JSDOM().window;
  if (!isHtml(markup, window)) return null;

  const purifier = createPurifier(window);
  purifier.addHook('beforeSanitizeElements', node => {
    if (node.nodeName.toLowerCase() === 'style')
      node.textContent = escapeCss(node.textContent ?? '');
  });
  // An image's name would hide the member of `document` that is called the same from the reader.
  purifier.addHook('uponSanitizeAttribute', (element, attribute) => {
    if (attribute.attrName === 'name' && element.localName === 'img') attribute.keepAttr = false;
  });
  return (
    purifier.sanitize(markup.replace(SELF_CLOSED, '<$1$2></$1>'), RULES)?.ownerDocument ?? null
  );
}

function isHtml(markup: string, { document, HTMLUnknownElement }: DOMWindow): boolean {
  const content = markup.replace(PROLOG, '');
  const tag = (FIRST_TAG.exec(content) ?? LAST_TAG_AFTER_TEXT.exec(content))?.[1];
  return tag !== undefined && !(document.createElement(tag) instanceof HTMLUnknownElement);
}

/** DOMPurify drops a style sheet that looks like markup, as Word's do with their comment marks. */
function escapeCss(css: string): string {
  return css.replace(/<!--|-->/g, '').replace(/<(?=[/\w!])/g, '\\3c ');
}
