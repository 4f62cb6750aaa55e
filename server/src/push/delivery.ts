import type { PushTarget } from '@fernleaf/contract';

import type { Context } from '../context';
import type { PushJob } from '../jobs/queue';

import { queuePush } from './queueing';
import { quietSecondsLeft } from './quiet-hours';
import type { Push, PushFailure } from './relay';
import { dropTokens, findRecipients, type Recipient } from './tokens';
import { findWording, type Wording } from './wording';

/** A held push looks again this often, in case the quiet hours or the clocks have changed. */
const QUIET_RECHECK_SECONDS = 300;

/** About a day of retries for a token that the phones' push services keep failing on. */
const MAX_TOKEN_FAILURES = 1_500;

function toPushes(recipients: Recipient[], wording: Wording, target: PushTarget): Push[] {
  const groups = new Map<string, Push>();
  for (const { token, platform, language } of recipients) {
    const key = `${platform} ${language}`;
    const push = groups.get(key) ?? { tokens: [], platform, target, ...wording(language) };
    push.tokens.push(token);
    groups.set(key, push);
  }
  return [...groups.values()];
}

function tokensOf(failures: PushFailure[], kind: PushFailure['kind']): string[] {
  return failures.filter(failure => failure.kind === kind).map(({ token }) => token);
}

/** Resolves with the recipients for whom to try again. */
async function send(
  { db, pushRelay, log }: Context,
  job: PushJob,
  recipients: Recipient[],
  wording: Wording
): Promise<Recipient[]> {
  if (recipients.length === 0) return [];
  const failures = await pushRelay.send(toPushes(recipients, wording, job.target)).catch(err => {
    log.warn({ err }, 'The push relay failed; trying again later');
    return null;
  });
  if (!failures) return recipients;

  await dropTokens(db, tokensOf(failures, 'dead'));
  const reasons = new Set(
    failures.filter(({ kind }) => kind !== 'dead').map(({ reason }) => reason)
  );
  if (reasons.size > 0) log.warn({ reasons: [...reasons] }, 'Some pushes were not delivered');

  if ((job.failures ?? 0) >= MAX_TOKEN_FAILURES) return [];
  const passing = tokensOf(failures, 'passing');
  return recipients.filter(({ token }) => passing.includes(token));
}

async function postpone(
  { db }: Context,
  job: PushJob,
  recipients: Recipient[],
  delayMs: number
): Promise<void> {
  if (recipients.length === 0) return;
  const studentIds = recipients.map(({ studentId }) => studentId);
  const onlyTokens = recipients.map(({ token }) => token);
  await queuePush(db, { ...job, studentIds, onlyTokens }, new Date(Date.now() + delayMs));
}

export async function deliverPush(context: Context, job: PushJob): Promise<void> {
  const { db, timing } = context;
  const recipients = await findRecipients(db, job);
  const wording = recipients.length > 0 && (await findWording(db, job.target));
  if (!wording) return;

  const now = new Date();
  const quietFor = ({ quietHours }: Recipient): number => quietSecondsLeft(quietHours, now);
  const awake = recipients.filter(recipient => quietFor(recipient) === 0);
  const resting = recipients.filter(recipient => quietFor(recipient) > 0);

  const unserved = await send(context, job, awake, wording);
  const { failures = 0 } = job;
  const retryDelay = Math.min(
    timing.firstPushRetryDelay * 2 ** failures,
    timing.longestPushRetryDelay
  );
  await postpone(context, { ...job, failures: failures + 1 }, unserved, retryDelay);

  const restSeconds = Math.min(QUIET_RECHECK_SECONDS, ...resting.map(quietFor));
  await postpone(context, job, resting, restSeconds * 1_000);
}
