export const MINUTES_PER_DAY = 24 * 60;

/** `22:30` is minute 1,350. */
export function minuteOfDay(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3));
}

/** Goes round at midnight, in either direction. */
export function shiftClockTime(clockTime: string, minutes: number): string {
  const minute = (minuteOfDay(clockTime) + minutes + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return [Math.floor(minute / 60), minute % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}
