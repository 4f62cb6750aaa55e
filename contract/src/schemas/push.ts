import { z } from 'zod';

import { LANGUAGES } from '../names';

import { StorableString } from './common';

export const AppLanguage = z.enum(LANGUAGES);
export type AppLanguage = z.infer<typeof AppLanguage>;

export const PushToken = z.object({
  token: StorableString.min(1).max(512),
  platform: z.enum(['ios', 'android']),
});
export type PushToken = z.infer<typeof PushToken>;

export const PushRegistration = PushToken.extend({ language: AppLanguage.default('en') });
export type PushRegistration = z.infer<typeof PushRegistration>;

/** What a tap on a push opens: a thread, an assessment or a news item. */
export interface PushTarget {
  kind: 'mail' | 'grade' | 'news';
  id: string;
}
