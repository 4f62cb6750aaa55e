import type { WebSocket } from '@fastify/websocket';
import { SOCKET_UNAUTHORIZED } from '@fernleaf/contract';
import { ClientMessage } from '@fernleaf/contract/schemas';

import type { Context } from '../context';

import { type Audience, send } from './audience';

const BROKE_THE_RULES = 1008;
const TRY_AGAIN_LATER = 1013;
const MAX_MESSAGES_PER_PING = 100;

function parse(text: string): ClientMessage | null {
  try {
    return ClientMessage.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Ends a socket that has gone silent, or that floods. */
function watchOver(socket: WebSocket, interval: number): void {
  let answered = true;
  let messages = 0;
  const timer = setInterval(() => {
    if (!answered && messages === 0) return socket.terminate();
    answered = false;
    messages = 0;
    socket.ping();
  }, interval);
  socket.on('pong', () => (answered = true));
  socket.on('message', () => {
    messages += 1;
    if (messages > MAX_MESSAGES_PER_PING) socket.terminate();
  });
  socket.once('close', () => clearInterval(timer));
}

export function converse(
  { findSignIn, timing }: Context,
  audience: Audience,
  socket: WebSocket
): void {
  let hasSentToken = false;
  const deadline = setTimeout(
    () => socket.close(SOCKET_UNAUTHORIZED, 'No token'),
    timing.socketAuthDeadline
  );
  socket.once('close', () => clearTimeout(deadline));
  watchOver(socket, timing.socketPingInterval);

  async function authenticate(token: string): Promise<void> {
    hasSentToken = true;
    clearTimeout(deadline);
    const signIn = await findSignIn(token);
    if (!signIn) return socket.close(SOCKET_UNAUTHORIZED, 'Token refused');
    if (socket.readyState !== socket.OPEN) return;
    audience.admit(socket, signIn);
    send(socket, { type: 'ready' });
  }

  socket.on('message', data => {
    const message = parse(data.toString());
    if (message?.type === 'ping' && hasSentToken) {
      send(socket, { type: 'pong' });
    } else if (message?.type === 'auth' && !hasSentToken) {
      authenticate(message.token).catch(() =>
        socket.close(TRY_AGAIN_LATER, 'Database unavailable')
      );
    } else {
      socket.close(BROKE_THE_RULES, 'Unexpected message');
    }
  });
}
