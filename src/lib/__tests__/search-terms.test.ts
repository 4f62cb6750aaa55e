import { excerptOf, matchesQuery, termsOf } from '../search-terms';

test('quotes, operators and emoji leave only words', () => {
  expect(termsOf('"Größe" OR (col:umn*) 🫀')).toEqual(['grosse', 'or', 'col', 'umn']);
});

test('a title matches words in any order', () => {
  expect(matchesQuery('Can I pause a course?', 'course PAUSE')).toBe(true);
});

test('a query with no words does not match everything', () => {
  expect(matchesQuery('Anatomy', '🫀')).toBe(false);
});

test('an excerpt shows the match as it is written, among its neighbours', () => {
  const text = `${'word '.repeat(50)}die Größe des Herzens`;
  expect(excerptOf(text, ['grosse'])).toEqual([
    { text: '… word word word word word die ', isMatch: false },
    { text: 'Größe', isMatch: true },
    { text: ' des Herzens', isMatch: false },
  ]);
});
