import { onAbort, Stalled } from '@/lib/async';
import { createChore } from '@/lib/chore';
import { Refused } from '@/services/api-error';
import {
  folders,
  messagesOf,
  postMessage,
  postThread,
  uploadAttachment,
} from '@/services/mail.service';
import type { FileRefInput, MailMessage, NewThread } from '@fernleaf/contract';

import type { LocalAttachment } from './attachments.store';
import { reloadAll } from './cache.store';
import { openRecords, type Records } from './records.store';
import type { StudentCore } from './student-core';

const MAX_ATTEMPTS = 3;

export type Envelope = Omit<NewThread, 'message'>;
export type SendProblem = 'timeout' | 'server' | 'attachment' | 'refused';

export interface Letter {
  thread: Envelope;
  /** False while the thread is itself queued. Then whichever message arrives first begins it. */
  isThreadOnServer: boolean;
  body: string;
  attachment: LocalAttachment | null;
}

export interface OutgoingMail extends Letter {
  id: string;
  writtenAt: string;
  sendState: MailMessage['sendState'];
  attempts: number;
  problem?: SendProblem;
}

export interface Outbox {
  records: Records<OutgoingMail>;
  /** Resolves once the letter is safely stored on the phone. */
  send(letter: Letter): Promise<void>;
  resend(id: string): Promise<void>;
  discard(id: string): Promise<void>;
}

/** Null for what does not count as an attempt: no connection, a 401 or a 429. */
function problemOf(error: unknown): SendProblem | null {
  if (error instanceof Stalled) return 'timeout';
  if (!(error instanceof Refused) || [401, 429].includes(error.status)) return null;
  if ([413, 415].includes(error.status)) return 'attachment';
  return error.status >= 500 ? 'server' : 'refused';
}

/** The oldest queued message, but for those behind a failed one in their own thread. */
function nextInLine(queue: OutgoingMail[]): OutgoingMail | undefined {
  const heldThreads = new Set<string>();
  return queue.find(({ thread, sendState }) => {
    if (sendState === 'failed') heldThreads.add(thread.id);
    return sendState === 'queued' && !heldThreads.has(thread.id);
  });
}

export async function openOutbox({
  api,
  cache,
  connection,
  device,
  shelves,
  signal,
  timing,
}: StudentCore): Promise<Outbox> {
  const records = await openRecords<OutgoingMail>(shelves.personal.within('outbox'));
  const uploads = new Map<string, FileRefInput>();

  function amend(id: string, change: Partial<OutgoingMail>): Promise<void> {
    return records.update(id, mail => mail && { ...mail, ...change });
  }

  async function post({
    id,
    thread,
    isThreadOnServer,
    body,
    attachment,
  }: OutgoingMail): Promise<void> {
    if (attachment && !uploads.has(id)) uploads.set(id, await uploadAttachment(api, attachment));
    const message = { id, body, attachment: uploads.get(id) ?? null };
    await (isThreadOnServer
      ? postMessage(api, thread.id, message)
      : postThread(api, { ...thread, message }));
  }

  /** Rejects if the same message is to be tried again, which the chore does after a pause. */
  async function attempt(mail: OutgoingMail): Promise<void> {
    try {
      await post(mail);
      await amend(mail.id, { sendState: 'sent' });
      tidying.nudge();
    } catch (error) {
      const problem = problemOf(error);
      if (!problem) throw error;
      const attempts = mail.attempts + 1;
      await amend(mail.id, {
        attempts,
        problem,
        sendState: attempts < MAX_ATTEMPTS ? 'queued' : 'failed',
      });
      if (attempts < MAX_ATTEMPTS) throw error;
    }
  }

  async function sendAll(): Promise<void> {
    while (connection.store.getState().online) {
      const mail = nextInLine(records.all());
      if (!mail) return;
      await attempt(mail);
    }
  }

  async function forget(id: string): Promise<void> {
    const attachment = records.get(id)?.attachment;
    await records.remove(id);
    uploads.delete(id);
    if (attachment) await device.files.remove(attachment.path);
  }

  /** A sent message stays until the cache has it, so that it never vanishes from the screen. */
  async function handOverToCache(): Promise<void> {
    for (const { id, thread } of records.all().filter(({ sendState }) => sendState === 'sent')) {
      await reloadAll(cache, [messagesOf(thread.id), folders.sent, folders.inbox]);
      await forget(id);
    }
  }

  const sending = createChore(sendAll, timing.retryDelay, signal);
  const tidying = createChore(handOverToCache, timing.retryDelay, signal);
  onAbort(signal, connection.onReturn(sending.nudge));
  sending.nudge();
  tidying.nudge();

  return {
    records,
    async send(letter) {
      const id = device.system.randomId();
      await records.put(id, {
        ...letter,
        id,
        writtenAt: new Date().toISOString(),
        sendState: 'queued',
        attempts: 0,
      });
      sending.nudge();
    },
    async resend(id) {
      uploads.delete(id);
      await amend(id, { sendState: 'queued', attempts: 0 });
      sending.nudge();
    },
    discard: id => forget(id).then(sending.nudge),
  };
}
