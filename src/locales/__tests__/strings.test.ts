import { de } from '../de';
import { en } from '../en';

/** The same tree of keys, with each text reduced to the placeholders in it. */
function shapeOf(strings) {
  if (typeof strings === 'string') return (strings.match(/{{\w+}}/g) ?? []).sort();
  return Object.fromEntries(Object.entries(strings).map(([key, value]) => [key, shapeOf(value)]));
}

test('German has every string, with the same placeholders', () => {
  expect(shapeOf(de)).toEqual(shapeOf(en));
});
