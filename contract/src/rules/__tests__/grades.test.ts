import { expect, test } from 'vitest';

import { averageGrade, progressPercent } from '../grades';

test.each([
  [0, 0, 0],
  [2, 3, 66],
  [29, 50, 58],
])('%i graded of %i is %i%% progress', (graded, all, percent) => {
  expect(progressPercent(graded, all)).toBe(percent);
});

test('the average rounds half up', () => {
  expect(averageGrade([2.0, 2.3])).toBe(2.2);
});

test('the average leaves out results without a grade', () => {
  expect(averageGrade([1.0, null, 2.0])).toBe(1.5);
});

test('there is no average without a grade', () => {
  expect(averageGrade([null])).toBeNull();
});
