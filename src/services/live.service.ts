import type { Timing } from '@/constants/timing';
import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import {
  type ClientMessage,
  type LiveEvent,
  type ServerMessage,
  SOCKET_UNAUTHORIZED,
} from '@fernleaf/contract';

import type { Credentials } from './credentials.service';

export interface Live {
  /** Each new connection begins with a `resync`, since events may have been missed. */
  onEvent(listener: (event: LiveEvent) => void): Unsubscribe;
  isConnected(): boolean;
  /** Connects now unless it is connected, and from then on reconnects by itself. */
  start(): void;
  stop(): void;
}

export function createLive(apiUrl: string, credentials: Credentials, timing: Timing): Live {
  const events = createEmitter<LiveEvent>();
  let socket: WebSocket | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let connected = false;
  let failures = 0;
  let refusedToken: string | undefined;

  function after(delay: number, step: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(step, delay);
  }

  function stop(): void {
    clearTimeout(timer);
    connected = false;
    const closing = socket;
    socket = null;
    closing?.close();
  }

  function reconnectLater(): void {
    stop();
    const longest = Math.min(
      timing.firstReconnectDelay * 2 ** failures,
      timing.longestReconnectDelay
    );
    failures += 1;
    // The jitter keeps all phones from coming back to a restarted server at once.
    after(longest * (0.5 + Math.random() / 2), start);
  }

  // Nothing on a phone notices a half-open socket, so each message needs its answer in time.
  function ask(message: ClientMessage): void {
    socket?.send(JSON.stringify(message));
    after(timing.writeTimeout, reconnectLater);
  }

  function receive(message: ServerMessage): void {
    connected = true;
    after(timing.heartbeatInterval, () => ask({ type: 'ping' }));
    // Only a connection that has lasted a heartbeat ends the backoff.
    if (message.type === 'pong') failures = 0;
    else events.emit(message.type === 'ready' ? { type: 'resync' } : message);
  }

  function start(): void {
    if (socket) return;
    const own = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/live`);
    socket = own;
    after(timing.writeTimeout, reconnectLater);

    let token: string | undefined;
    own.onopen = async () => {
      token = await credentials.accessToken(refusedToken).catch(() => undefined);
      if (socket !== own) return;
      if (token) ask({ type: 'auth', token });
      else reconnectLater();
    };
    own.onmessage = ({ data }) => {
      if (socket === own) receive(JSON.parse(data));
    };
    // An error is always followed by a close.
    own.onerror = () => {};
    own.onclose = ({ code }) => {
      if (socket !== own) return;
      if (code === SOCKET_UNAUTHORIZED) refusedToken = token;
      reconnectLater();
    };
  }

  return { onEvent: events.on, isConnected: () => connected, start, stop };
}
