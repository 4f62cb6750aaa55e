import type { FastifyInstance } from 'fastify';

import type { RelayedPush } from './relayed-push';

/** Takes pushes as Gorush does, and keeps them for the scripted gateway to collect. */
export function addPushRelay(app: FastifyInstance): RelayedPush[] {
  const pushes: RelayedPush[] = [];

  app.post<{ Body: { notifications: RelayedPush[] } }>('/relay/api/push', ({ body }) => {
    pushes.push(...body.notifications);
    const tokens = body.notifications.flatMap(push => push.tokens);
    const logs = tokens
      .filter(token => token.startsWith('uninstalled'))
      .map(token => ({ type: 'failed-push', token, error: 'Unregistered' }));
    return { success: 'ok', counts: tokens.length, logs };
  });

  app.get<{ Params: { token: string } }>('/relay/pushes/:token', ({ params }) =>
    pushes.filter(({ tokens }) => tokens.includes(params.token))
  );

  return pushes;
}
