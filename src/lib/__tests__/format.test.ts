import { execFileSync } from 'node:child_process';

import { MB } from '@fernleaf/contract';

import { FORMATS } from '../format';

const { en, de } = FORMATS;

test.each(['Pacific/Honolulu', 'Pacific/Auckland'])('a start date keeps its day in %s', TZ => {
  // A process cannot change its time zone under Jest.
  const script = "console.log(require('./src/lib/format').FORMATS.en.date('2027-03-01'))";
  const shown = execFileSync(process.execPath, ['--import', 'tsx', '-e', script], {
    env: { TZ },
    encoding: 'utf8',
  });
  expect(shown.trim()).toBe('1 Mar 2027');
});

test.each([
  [new Date(2027, 2, 1, 18, 0), '09:30'],
  [new Date(2027, 2, 2, 8, 0), '1 Mar 2027, 09:30'],
])('seen from %s, a moment reads %s', (now, text) => {
  expect(en.moment(new Date(2027, 2, 1, 9, 30).toISOString(), now)).toBe(text);
});

test.each([
  [2, '2,0'],
  [4.25, '4,25'],
])('the grade %s reads %s in German', (grade, text) => {
  expect(de.grade(grade)).toBe(text);
});

test.each([
  [200, '1 KB'],
  [1.5 * MB, '1.5 MB'],
  [2_048 * MB, '2.0 GB'],
])('%i bytes read %s', (bytes, text) => {
  expect(en.size(bytes)).toBe(text);
});
