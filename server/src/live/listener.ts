import { setTimeout as sleep } from 'node:timers/promises';

import pg from 'pg';

import type { Context } from '../context';
import { CONNECT_TIMEOUT_MS } from '../database/pool';

import { CHANNEL, type Notice } from './notices';

interface Handlers {
  onNotice(notice: Notice): void;
  /** Listening has resumed. Notices sent after `since` may have been lost. */
  onGap(since: Date): Promise<void>;
}

async function readClock(client: pg.Client): Promise<Date | undefined> {
  const { rows } = await client.query<{ now: Date }>('select now()');
  return rows[0]?.now;
}

/** Resolves, once listening, with the way to stop. It outlasts any loss of its connection. */
export function listenForNotices(
  { settings, timing, log }: Context,
  { onNotice, onGap }: Handlers
): Promise<() => Promise<void>> {
  let stopped = false;
  let connectionLost = new AbortController();
  let lastHeardAt: Date | undefined;

  async function listenUntilLost(onListening: () => void): Promise<void> {
    const lost = (connectionLost = new AbortController());
    const client = new pg.Client({
      connectionString: settings.DATABASE_URL,
      application_name: 'fernleaf live',
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      query_timeout: CONNECT_TIMEOUT_MS,
    });
    client.on('error', error => lost.abort(error));
    client.on('notification', ({ payload }) => payload && onNotice(JSON.parse(payload)));
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      if (lastHeardAt) await onGap(lastHeardAt);
      onListening();
      // Only a query reveals a connection that has died silently.
      for (;;) {
        lastHeardAt = await readClock(client);
        await sleep(timing.listenCheckInterval, undefined, { signal: lost.signal });
      }
    } finally {
      await client.end();
    }
  }

  async function keepListening(onListening: () => void): Promise<void> {
    while (!stopped) {
      await listenUntilLost(onListening).catch(async err => {
        if (stopped) return;
        log.warn({ err }, 'Lost the connection for live events; reconnecting');
        await sleep(timing.listenRetryDelay);
      });
    }
  }

  return new Promise(resolve => {
    const listening = keepListening(() =>
      resolve(() => {
        stopped = true;
        connectionLost.abort();
        return listening;
      })
    );
  });
}
