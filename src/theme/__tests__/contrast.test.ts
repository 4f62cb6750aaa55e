import { darkColors, lightColors, TONES } from '../colors';

function luminanceOf(hex) {
  const [red, green, blue] = [1, 3, 5].map(start => {
    const share = parseInt(hex.slice(start, start + 2), 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const PAIRS = [
  ...Object.values(TONES).map(({ ink, ground }) => [ink, ground]),
  ...['text', 'textSoft', 'textMuted', 'primary', 'danger'].flatMap(ink => [
    [ink, 'page'],
    [ink, 'card'],
  ]),
  ['text', 'sunken'],
  ['text', 'primaryTint'],
  ['textSoft', 'primaryTint'],
  ['onHeroSoft', 'hero'],
  ['card', 'warning'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('in the %s theme', (_name, colors) => {
  test.each(PAIRS)('%s on %s has a contrast of at least 4.5', (ink, ground) => {
    const [one, other] = [colors[ink], colors[ground]].map(hex => luminanceOf(hex) + 0.05);
    expect(Math.max(one / other, other / one)).toBeGreaterThanOrEqual(4.5);
  });
});
