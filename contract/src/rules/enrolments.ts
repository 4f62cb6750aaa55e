import type { EnrolmentStatus } from '../schemas';

export const READABLE_STATUSES: readonly EnrolmentStatus[] = ['active', 'completed'];

/** Whether the student may see a course's booklets, their text and its assistant. */
export function isReadable(status: EnrolmentStatus): boolean {
  return READABLE_STATUSES.includes(status);
}
