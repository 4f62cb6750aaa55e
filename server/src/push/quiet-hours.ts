import { TZDate } from '@date-fns/tz';
import { MINUTES_PER_DAY, minuteOfDay, type QuietHours } from '@fernleaf/contract';

/** How long the student's quiet hours still last by their own clock; 0 outside of them. */
export function quietSecondsLeft(quietHours: QuietHours | null, now: Date): number {
  if (!quietHours) return 0;
  const local = new TZDate(now, quietHours.timeZone);
  const start = minuteOfDay(quietHours.start);
  const sinceStart = (minute: number): number =>
    (minute - start + MINUTES_PER_DAY) % MINUTES_PER_DAY;

  const length = sinceStart(minuteOfDay(quietHours.end));
  const passed = sinceStart(local.getHours() * 60 + local.getMinutes());
  return passed < length ? (length - passed) * 60 - local.getSeconds() : 0;
}
