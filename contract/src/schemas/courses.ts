import { z } from 'zod';

import { Booklet } from './booklets';
import { Day, Id, Order, Title } from './common';

export const TutorInput = z.object({ displayName: Title });
export type TutorInput = z.infer<typeof TutorInput>;

const Language = z
  .string()
  .trim()
  .regex(
    /^[a-zA-Z]{2,3}([-_][a-zA-Z0-9]{2,8}){0,3}$/,
    'must be a language tag such as en or de-AT'
  );

export const CourseInput = z.object({
  title: Title,
  tutorId: Id,
  startDate: Day,
  language: Language,
});
export type CourseInput = z.infer<typeof CourseInput>;

export const EnrolmentStatus = z.enum(['active', 'paused', 'completed', 'cancelled']);
export type EnrolmentStatus = z.infer<typeof EnrolmentStatus>;

export const EnrolmentInput = z.object({ status: EnrolmentStatus });
export type EnrolmentInput = z.infer<typeof EnrolmentInput>;

/** A course as one student sees it: `status` and `progressPercent` are their enrolment's. */
export const Course = z.object({
  id: Id,
  ...CourseInput.shape,
  tutorName: z.string(),
  status: EnrolmentStatus,
  progressPercent: z.int().min(0).max(100),
});
export type Course = z.infer<typeof Course>;

export const ModuleInput = z.object({ courseId: Id, order: Order, title: Title });
export type ModuleInput = z.infer<typeof ModuleInput>;

export const Module = z.object({ id: Id, ...ModuleInput.shape, booklets: z.array(Booklet) });
export type Module = z.infer<typeof Module>;
