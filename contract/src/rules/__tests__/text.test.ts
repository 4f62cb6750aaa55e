import { expect, test } from 'vitest';

import { countCharacters, findTextProblem, foldText } from '../text';

test.each(['👩‍👩‍👧‍👦', '🇩🇪', '👍🏽', 'u\u0308'])('%s counts as one character', text => {
  expect(countCharacters(text)).toBe(1);
});

test.each(['', ' \n\t', '\u00A0\u200B'])('%j is empty', text => {
  expect(findTextProblem(text, 10)).toBe('empty');
});

test('emoji may fill the limit exactly', () => {
  expect(findTextProblem('👩‍👩‍👧‍👦'.repeat(120), 120)).toBeNull();
});

test('one character over the limit is too long', () => {
  expect(findTextProblem('a'.repeat(121), 120)).toBe('too-long');
});

test('one letter cannot carry endless accents', () => {
  expect(findTextProblem(`a${'\u0308'.repeat(5_000)}`, 120)).toBe('too-long');
});

test('folding ignores case, accents and the sharp s', () => {
  expect(foldText('Größe Résumé')).toBe(foldText('GROSSE resume'));
});
