import { expect, test } from 'vitest';

import { shiftClockTime } from '../clock';

test.each([
  ['09:00', 15, '09:15'],
  ['23:30', 60, '00:30'],
  ['00:00', -15, '23:45'],
])('%s shifted by %i minutes is %s', (time, minutes, shifted) => {
  expect(shiftClockTime(time, minutes)).toBe(shifted);
});
