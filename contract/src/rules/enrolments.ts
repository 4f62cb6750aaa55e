import type { EnrolmentStatus } from '../schemas';

/** Whether the student may see a course's booklets, their text and its assistant. */
export function isReadable(status: EnrolmentStatus): boolean {
  return status === 'active' || status === 'completed';
}
