import { z } from 'zod';

import { MAX_ID_LENGTH, MAX_TITLE_LENGTH } from '../limits';
import { findTextProblem } from '../rules/text';

/** PostgreSQL can store neither a NUL nor half of a surrogate pair. */
export const StorableString = z
  .string()
  .refine(value => !/[\0\p{Surrogate}]/u.test(value), 'must not contain NUL or broken characters');

/** Text that a person wrote: trimmed, not blank, and counted as that person would count it. */
export function writtenText(maxLength: number): z.ZodString {
  return StorableString.trim()
    .refine(
      value => findTextProblem(value, maxLength) === null,
      `must have 1 to ${maxLength} characters`
    )
    .describe(`1 to ${maxLength} characters`);
}

/** A nullable field that the sender may leave out. */
export function orNull<T extends z.ZodType>(schema: T): z.ZodDefault<z.ZodNullable<T>> {
  return schema.nullable().default(null);
}

export const Id = StorableString.min(1).max(MAX_ID_LENGTH);
export const Uuid = z.uuid();
export const Title = writtenText(MAX_TITLE_LENGTH);
export const Order = z.int32();
export const Count = z.int32().min(0);

const IN_OUR_ERA = /^(19|2\d)\d\d-/;
const OUTSIDE_OUR_ERA = 'must lie in the years 1900 to 2999';

/** A calendar day, the same in every time zone. */
export const Day = z.iso
  .date('must be a date such as 2027-03-01')
  .refine(value => IN_OUR_ERA.test(value), OUTSIDE_OUR_ERA);

/** Takes any zone, and gives UTC to the millisecond. */
export const Timestamp = z.iso
  .datetime({
    offset: true,
    abort: true,
    error: 'must be a time written as 2027-03-01T09:30:00Z or 2027-03-01T10:30:00+01:00',
  })
  .overwrite(value => new Date(value).toISOString())
  .refine(value => IN_OUR_ERA.test(value), OUTSIDE_OUR_ERA);

export const IdParams = z.object({ id: Id });
export const CursorQuery = z.object({ cursor: z.string().max(1_000).optional() });

export interface List<T> {
  items: T[];
}

export function listOf<T extends z.ZodType>(item: T): z.ZodObject<{ items: z.ZodArray<T> }> {
  return z.object({ items: z.array(item) });
}

/** One page of a list that grows without bound. `nextCursor` leads to older items. */
export interface Page<T> extends List<T> {
  nextCursor: string | null;
}

export function pageOf<T extends z.ZodType>(
  item: T
): z.ZodObject<{ items: z.ZodArray<T>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const ErrorReply = z.object({ code: z.string(), message: z.string() });
export type ErrorReply = z.infer<typeof ErrorReply>;
