/** Rules inside `:where()` are defaults, which any rule of the booklet's own overrides. */
export const STYLESHEET = `
:where(html) {
  font: 17px/1.55 system-ui, sans-serif;
  color: var(--reader-text);
  background: var(--reader-page);
  --reader-rule: color-mix(in srgb, var(--reader-text) 22%, transparent);
  --reader-tint: color-mix(in srgb, var(--reader-text) 7%, transparent);
}
:where(h1, h2, h3, h4, h5, h6) { line-height: 1.25; margin: 1.4em 0 0.5em; }
:where(h1) { font-size: 1.65em; margin-top: 0.4em; }
:where(h2) { font-size: 1.3em; }
:where(h3) { font-size: 1.1em; }
:where(a:any-link) { color: var(--reader-link); }
:where(ul, ol) { padding-inline-start: 1.5em; }
:where(figure) { margin-inline: 0; }
:where(figcaption, caption) { font-size: 0.9em; }
:where(dd) { margin-inline-start: 1em; }
:where(blockquote) {
  margin-inline: 0;
  padding-inline-start: 14px;
  border-inline-start: 3px solid var(--reader-rule);
}
:where(pre, code, kbd, samp) { font-family: ui-monospace, monospace; }
:where(pre, :not(pre) > code) { font-size: 0.85em; -webkit-hyphens: none; hyphens: none; }
:where(pre) { padding: 12px; border-radius: 8px; background: var(--reader-tint); }
:where(table) { width: fit-content; border-collapse: collapse; margin-block: 1em; }
:where(th, td) { padding: 6px 10px; border-bottom: 1px solid var(--reader-rule); }
:where(th) { text-align: start; }

html {
  height: auto !important;
  margin: 0 !important;
  padding: 0 !important;
  overflow: hidden auto !important;
  overflow-anchor: none;
  scroll-behavior: auto !important;
  -webkit-text-size-adjust: 100% !important;
}
body {
  box-sizing: border-box !important;
  width: auto !important;
  min-width: 0 !important;
  max-width: calc(720px * var(--reader-scale)) !important;
  height: auto !important;
  margin: 0 auto !important;
  padding: 16px 20px 32px !important;
  overflow: auto hidden !important;
  overflow-wrap: break-word;
  -webkit-hyphens: auto;
  hyphens: auto;
}
img, svg, video { max-width: 100% !important; object-fit: contain; }
:where(img[width], svg[viewBox][width], video) { height: auto; }
pre, table, math[display='block'] { max-width: 100% !important; overflow: auto hidden; }
table:not([hidden]) { display: block; }
p:has(math), div:has(> math) { overflow: auto hidden; }
math[display='block'] { padding-block: 0.3em; }

[data-dark-page] { color-scheme: dark; background: var(--reader-page) !important; }
@layer dark-page {
  [data-dark-page] :is(body, body :not(svg *)) {
    color: var(--reader-text) !important;
    background: none !important;
    border-color: var(--reader-rule) !important;
    box-shadow: none !important;
    text-shadow: none !important;
  }
  :root[data-dark-page] body :is(a:any-link, a:any-link *) { color: var(--reader-link) !important; }
  :root[data-dark-page] body :is(pre, th) { background: var(--reader-tint) !important; }
  :root[data-dark-page] body mark { background: var(--reader-rule) !important; }
  /* Diagrams are mostly dark ink on nothing, so they keep a light ground. */
  html:root[data-dark-page] body :is(img, svg) {
    color: var(--reader-page) !important;
    background: var(--reader-text) !important;
  }
}

chapter-link {
  display: flex;
  align-items: center;
  gap: 12px;
  box-sizing: border-box;
  width: min(100% - 40px, 680px * var(--reader-scale));
  min-height: 48px;
  margin: 8px auto 0;
  font: 600 calc(15px * var(--reader-scale)) / 1.3 system-ui, sans-serif;
  color: var(--reader-link);
  overflow-wrap: anywhere;
  cursor: pointer;
}
chapter-link:active { opacity: 0.6; }
chapter-link::before {
  content: '';
  flex: none;
  width: 0.5em;
  height: 0.5em;
  border: solid;
  border-width: 0 0 2px 2px;
  transform: rotate(45deg);
}
body + chapter-link {
  flex-direction: row-reverse;
  justify-content: space-between;
  margin: 0 auto 32px;
  padding: 14px 18px;
  border-radius: 12px;
  color: var(--reader-page);
  background: var(--reader-link);
}
body + chapter-link::before { transform: rotate(225deg); }
`;
