import { z } from 'zod';

import { MAX_STAFF_TEXT_LENGTH } from '../limits';

import { Id, Order, Title, writtenText } from './common';

export const FaqInput = z.object({
  category: Title,
  question: Title,
  answer: writtenText(MAX_STAFF_TEXT_LENGTH),
  order: Order,
});
export type FaqInput = z.infer<typeof FaqInput>;

export const FaqEntry = z.object({ id: Id, ...FaqInput.shape });
export type FaqEntry = z.infer<typeof FaqEntry>;
