import { z } from 'zod';

import { StorableString } from './common';

export const PushRegistration = z.object({
  token: StorableString.min(1).max(512),
  platform: z.enum(['ios', 'android']),
});
export type PushRegistration = z.infer<typeof PushRegistration>;

/** What a tap on a push opens: a thread, an assessment or a news item. */
export interface PushTarget {
  kind: 'mail' | 'grade' | 'news';
  id: string;
}
