import { z } from 'zod';

export const ClientMessage = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string() }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientMessage = z.infer<typeof ClientMessage>;

/** Events name what changed; the app reads it over REST. `resync` says that some were missed. */
export type LiveEvent =
  | { type: 'grade.changed'; assessmentId: string; courseId: string }
  | { type: 'mail.received'; threadId: string; messageId: string }
  | { type: 'news.published'; newsId: string }
  | { type: 'resync' };

export type ServerMessage = LiveEvent | { type: 'ready' } | { type: 'pong' };
