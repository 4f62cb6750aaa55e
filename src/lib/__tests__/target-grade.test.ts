import { outlookFor, parseTarget } from '../target-grade';

const graded = grade => ({ status: 'graded', grade });
const OPEN = { status: 'open', grade: null };

test.each([
  ['2,3', 2.3],
  [' 2.3 ', 2.3],
  ['2,', 2],
  ['0.9', null],
  ['6.1', null],
  ['2e0', null],
])('the target %j is %s', (text, target) => {
  expect(parseTarget(text)).toBe(target);
});

test('the remaining assessments make up the difference', () => {
  expect(outlookFor(2, [graded(3), OPEN, OPEN])).toEqual({
    kind: 'within-reach',
    remaining: 2,
    needed: 1.5,
  });
});

test('a result in points only counts neither as a grade nor as remaining', () => {
  expect(outlookFor(2, [graded(null), OPEN])).toMatchObject({ remaining: 1, needed: 2 });
});

test.each([1, 6])('a target of %s that is out of reach gives the range still possible', target => {
  expect(outlookFor(target, [graded(3), OPEN])).toEqual({
    kind: 'out-of-reach',
    lowest: 2,
    highest: 4.5,
  });
});

test('with nothing left to grade there is no outlook', () => {
  expect(outlookFor(2, [graded(3)])).toEqual({ kind: 'finished' });
});
