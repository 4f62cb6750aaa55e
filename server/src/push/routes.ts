import { PushRegistration } from '@fernleaf/contract/schemas';

import type { Context } from '../context';
import type { App } from '../http/app';
import { NO_CONTENT } from '../http/openapi';

import { registerToken } from './tokens';

export function pushRoutes(app: App, { db }: Context): void {
  app.post(
    '/me/push-tokens',
    { schema: { summary: 'Register a push token', body: PushRegistration, response: NO_CONTENT } },
    async ({ signIn, body }, reply) => {
      await registerToken(db, signIn, body);
      reply.code(204);
    }
  );
}
