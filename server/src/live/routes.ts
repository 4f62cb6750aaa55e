import type { Context } from '../context';
import type { App } from '../http/app';

import { createAudience } from './audience';
import { catchUp, closeEndedSignIns } from './catch-up';
import { converse } from './conversation';
import { listenForNotices } from './listener';

export async function liveRoutes(app: App, context: Context): Promise<void> {
  const { db, log, timing } = context;
  const audience = createAudience();
  const stopListening = await listenForNotices(context, {
    onNotice: audience.deliver,
    onGap: since => catchUp(db, audience, since),
  });

  // For a sign-in that expired, or that ended in the instant in which its socket was admitted.
  const sweep = setInterval(() => {
    closeEndedSignIns(db, audience).catch(err => log.warn({ err }, 'Could not check the sign-ins'));
  }, timing.socketPingInterval);

  app.addHook('onClose', async () => {
    clearInterval(sweep);
    await stopListening();
  });

  app.get('/live', { websocket: true }, socket => converse(context, audience, socket));
}
