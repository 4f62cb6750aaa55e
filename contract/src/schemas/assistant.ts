import { z } from 'zod';

import { MAX_QUESTION_LENGTH } from '../limits';

import { Count, Id, pageOf, Timestamp, Uuid, writtenText } from './common';
import { Place } from './places';

export const Question = z.object({ id: Uuid.optional(), text: writtenText(MAX_QUESTION_LENGTH) });
export type Question = z.infer<typeof Question>;

export const Source = z.object({
  bookletId: Id,
  bookletTitle: z.string(),
  section: z.string(),
  places: z.array(Place).describe('The same spot in each format in which it was found'),
});
export type Source = z.infer<typeof Source>;

/** No sources means that the material has no answer. */
export const Answer = z.object({
  answer: z.string(),
  sources: z.array(Source),
  remainingToday: Count,
});
export type Answer = z.infer<typeof Answer>;

export const AssistantMessage = z.object({
  id: z.string(),
  courseId: Id,
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  sources: z.array(Source),
  createdAt: Timestamp,
});
export type AssistantMessage = z.infer<typeof AssistantMessage>;

/** The first page holds the newest messages. Within a page they stand oldest first. */
export const AssistantHistory = pageOf(AssistantMessage).extend({ remainingToday: Count });
export type AssistantHistory = z.infer<typeof AssistantHistory>;
