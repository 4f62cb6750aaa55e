import { STYLESHEET } from './stylesheet';

/** Page script: `typeset` readies a document once, and `applyStyle` then sets size and colours. */
export const TYPESETTING = String.raw`
const root = document.documentElement;

const readerSheet = document.createElement('style');
readerSheet.textContent = ${JSON.stringify(STYLESHEET)};
document.head.prepend(readerSheet);

// A booklet may size its text in any unit, so each element's own size is tied to the scale.
function typeset() {
  root.style.removeProperty('font-size');
  const elements = document.querySelectorAll('html, body, body :not(math *, svg *)');
  const measured = Array.from(elements, element => {
    const { fontSize, lineHeight, position } = getComputedStyle(element);
    return { style: element.style, fontSize, lineHeight, position };
  });
  for (const { style, fontSize, lineHeight, position } of measured) {
    const force = (property, value) => style?.setProperty(property, value, 'important');
    force('font-size', 'calc(' + fontSize + ' * var(--reader-scale))');
    if (lineHeight !== 'normal') force('line-height', parseFloat(lineHeight) / parseFloat(fontSize));
    if (position === 'fixed' || position === 'sticky') force('position', 'static');
  }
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
