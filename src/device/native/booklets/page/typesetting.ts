import { STYLESHEET } from './stylesheet';

/** Page script: `typeset` readies a document once, and `applyStyle` then sets size and colours. */
export const TYPESETTING = String.raw`
const root = document.documentElement;

const readerSheet = document.createElement('style');
readerSheet.textContent = ${JSON.stringify(STYLESHEET)};
document.head.prepend(readerSheet);

// Android's WebView would draw these formulas without their brackets and commas.
function spellOutFences() {
  for (const fence of document.querySelectorAll('mfenced')) {
    const create = name => document.createElementNS(fence.namespaceURI, name);
    const sign = textContent => (textContent ? [Object.assign(create('mo'), { textContent })] : []);
    const separators = Array.from((fence.getAttribute('separators') ?? ',').replace(/\s/g, ''));
    const items = Array.from(fence.children).flatMap((item, index) =>
      index === 0 ? [item] : [...sign(separators[index - 1] ?? separators.at(-1)), item]
    );
    const row = create('mrow');
    row.append(...sign(fence.getAttribute('open') ?? '('), ...items);
    row.append(...sign(fence.getAttribute('close') ?? ')'));
    fence.replaceWith(row);
  }
}

// A booklet may size its text in any unit, so each element's own size is tied to the scale.
function fitToPhone() {
  root.style.removeProperty('font-size');
  const elements = document.querySelectorAll('html, body, body :not(math *, svg *)');
  const measured = Array.from(elements, element => {
    const { fontSize, lineHeight, position, textAlign } = getComputedStyle(element);
    return { style: element.style, fontSize, lineHeight, position, textAlign };
  });
  for (const { style, fontSize, lineHeight, position, textAlign } of measured) {
    const force = (property, value) => style?.setProperty(property, value, 'important');
    force('font-size', 'calc(' + fontSize + ' * var(--reader-scale))');
    if (lineHeight !== 'normal') {
      force('line-height', parseFloat(lineHeight) / parseFloat(fontSize));
    }
    if (position === 'fixed' || position === 'sticky') force('position', 'static');
    if (textAlign === 'justify') force('text-align', 'start');
  }
}

function typeset() {
  spellOutFences();
  fitToPhone();
}

function brightnessOf(color) {
  const { style } = document.createElement('span');
  style.color = color;
  const [red, green, blue] = style.color.match(/\d+/g).map(Number);
  return red + green + blue;
}

function applyStyle({ textScale, pageColor, textColor, linkColor }) {
  root.style.setProperty('--reader-scale', textScale);
  root.style.setProperty('--reader-page', pageColor);
  root.style.setProperty('--reader-text', textColor);
  root.style.setProperty('--reader-link', linkColor);
  root.toggleAttribute('data-dark-page', brightnessOf(pageColor) < brightnessOf(textColor));
}
`;
