import { expect, test } from 'vitest';

import { quietSecondsLeft } from '../quiet-hours';

const night = { start: '22:00', end: '07:00', timeZone: 'Europe/Berlin' };
const noon = { start: '09:00', end: '16:00', timeZone: 'America/New_York' };

test.each([
  ['just before the night', night, '2027-01-10T20:59:00Z', 0],
  ['as the night begins', night, '2027-01-10T21:00:00Z', 9 * 3_600],
  ['after midnight', night, '2027-01-11T05:59:30Z', 30],
  ['as the night ends', night, '2027-01-11T06:00:00Z', 0],
  ['in summer time', night, '2027-07-11T04:00:00Z', 3_600],
  ["at a shift worker's noon", noon, '2027-01-10T17:00:00Z', 4 * 3_600],
])('the quiet time left %s', (_when, quietHours, now, seconds) => {
  expect(quietSecondsLeft(quietHours, new Date(now))).toBe(seconds);
});
