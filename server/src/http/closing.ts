import type { FastifyInstance } from 'fastify';

const CHECK_EVERY_MS = 50;
const TIME_FOR_SOCKETS_MS = 2_000;
const TIME_FOR_REQUESTS_MS = 25_000;

/** Left to itself, closing waits for every kept-alive connection and every phone in a tunnel. */
export function closePromptly(app: FastifyInstance): void {
  app.addHook('preClose', async () => {
    const timers = [
      setInterval(() => app.server.closeIdleConnections(), CHECK_EVERY_MS),
      setTimeout(
        () => app.websocketServer.clients.forEach(socket => socket.terminate()),
        TIME_FOR_SOCKETS_MS
      ),
      setTimeout(() => app.server.closeAllConnections(), TIME_FOR_REQUESTS_MS),
    ].map(timer => timer.unref());
    app.server.once('close', () => timers.forEach(clearTimeout));
  });
}
