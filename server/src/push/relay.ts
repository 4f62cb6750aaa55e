import { hash } from 'node:crypto';

import { APP_ID, PUSH_CHANNEL, type PushTarget, type PushToken } from '@fernleaf/contract';
import { request } from 'undici';
import { z } from 'zod';

import { inBatches } from './batches';

export interface Push {
  tokens: string[];
  platform: PushToken['platform'];
  title: string;
  message: string;
  target: PushTarget;
}

export interface PushFailure {
  token: string;
  reason: string;
  /** `dead`: the app is gone. `refused`: no retry can help. `passing`: worth another try. */
  kind: 'dead' | 'refused' | 'passing';
}

/** The institution's relay, which speaks the format of Gorush. */
export interface PushRelay {
  /** Rejects when the relay itself fails. */
  send(pushes: Push[]): Promise<PushFailure[]>;
}

const MAX_TOKENS_PER_NOTIFICATION = 500;

const DEAD = /unregistered|not.?registered|ExpiredToken|entity was not found/i;
// These also come of a wrongly set up relay, so the tokens are kept.
const REFUSED =
  /BadDeviceToken|DeviceTokenNotForTopic|sender.?id.?mismatch|invalid.argument|not a valid FCM/i;

const RelayReply = z.object({
  logs: z.array(z.object({ token: z.string(), error: z.string().optional() })).nullish(),
});

function kindOf(reason: string): PushFailure['kind'] {
  if (DEAD.test(reason)) return 'dead';
  return REFUSED.test(reason) ? 'refused' : 'passing';
}

function toNotifications({ tokens, platform, title, message, target }: Push): object[] {
  // A push that had to be sent twice replaces itself on the phone.
  const tag = hash('sha1', `${target.kind} ${target.id}`);
  const addressing =
    platform === 'ios'
      ? { platform: 1, topic: APP_ID, collapse_id: tag, sound: 'default' }
      : {
          platform: 2,
          priority: 'high',
          android: { notification: { channel_id: PUSH_CHANNEL, tag } },
        };
  return inBatches(tokens, MAX_TOKENS_PER_NOTIFICATION).map(batch => ({
    tokens: batch,
    ...addressing,
    title,
    message,
    // The one place from which expo-notifications reads data on both platforms.
    data: { body: target },
  }));
}

export function createPushRelay(url: string, timeoutMs: number): PushRelay {
  const endpoint = `${url.replace(/(\/api\/push)?\/?$/, '')}/api/push`;
  return {
    async send(pushes) {
      // Not `fetch`, whose garbage is collected late and on results day swells the server.
      const response = await request(endpoint, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ notifications: pushes.flatMap(toNotifications) }),
        headersTimeout: timeoutMs,
        bodyTimeout: timeoutMs,
      });
      const body = await response.body.text();
      if (response.statusCode !== 200)
        throw new Error(`The push relay answered ${response.statusCode}`);
      const { logs } = RelayReply.parse(JSON.parse(body));
      return (logs ?? []).flatMap(({ token, error }) =>
        error ? [{ token, reason: error.replaceAll(token, '…'), kind: kindOf(error) }] : []
      );
    },
  };
}
