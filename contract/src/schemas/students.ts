import { z } from 'zod';

import { Id, StorableString, Timestamp, Title, writtenText } from './common';

export const StudentInput = z.object({
  authId: StorableString.min(1).max(255).describe('The OIDC subject'),
  displayName: Title,
  studentNumber: writtenText(100),
});
export type StudentInput = z.infer<typeof StudentInput>;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const TimeZone = z
  .string()
  .max(100)
  .refine(isTimeZone, 'must be a time zone such as Europe/Berlin');

const ClockTime = z.iso.time({ precision: -1, error: 'must be a time such as 22:30' });

/** A span that ends before it starts runs over midnight. */
export const QuietHours = z
  .object({ start: ClockTime, end: ClockTime, timeZone: TimeZone })
  .refine(({ start, end }) => start !== end, { path: ['end'], error: 'must differ from start' });
export type QuietHours = z.infer<typeof QuietHours>;

const NotificationSettings = z.object({
  notifyMail: z.boolean(),
  notifyGrades: z.boolean(),
  notifyNews: z.boolean(),
  quietHours: QuietHours.nullable(),
});

export const SettingsChange = NotificationSettings.partial();
export type SettingsChange = z.infer<typeof SettingsChange>;

export const Student = z.object({
  id: Id,
  ...StudentInput.shape,
  ...NotificationSettings.shape,
  createdAt: Timestamp,
});
export type Student = z.infer<typeof Student>;
