import { z } from 'zod';

import { MAX_STAFF_TEXT_LENGTH } from '../limits';

import { Id, Timestamp, Title, writtenText } from './common';

export const NewsInput = z.object({
  title: Title,
  teaserText: writtenText(1_000),
  bodyMarkdown: writtenText(MAX_STAFF_TEXT_LENGTH),
  publishedAt: Timestamp,
});
export type NewsInput = z.infer<typeof NewsInput>;

export const NewsItem = z.object({ id: Id, ...NewsInput.shape });
export type NewsItem = z.infer<typeof NewsItem>;
