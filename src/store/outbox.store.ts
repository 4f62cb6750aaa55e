import { bestEffort, onAbort } from '@/lib/async';
import {
  folders,
  messagesOf,
  postMessage,
  postThread,
  uploadAttachment,
} from '@/services/mail.service';
import type { FileRefInput } from '@fernleaf/contract';

import { reloadAll } from './cache.store';
import { type Letter, nextInLine, type OutgoingMail, problemOf } from './outgoing-mail';
import { openRecords, type Records } from './records.store';
import type { StudentCore } from './student-core';

const MAX_ATTEMPTS = 3;

export interface Outbox {
  records: Records<OutgoingMail>;
  /** Resolves once the letter is safely stored on the phone. */
  send(letter: Letter): Promise<void>;
  resend(id: string): Promise<void>;
  discard(id: string): Promise<void>;
}

export async function openOutbox({
  api,
  cache,
  chore,
  connection,
  device,
  shelves,
  signal,
}: StudentCore): Promise<Outbox> {
  const records = await openRecords<OutgoingMail>(shelves.personal.within('outbox'));
  const uploads = new Map<string, FileRefInput>();

  /** A server that has gone silent is still tried, since its timeouts are attempts. */
  function hasSignal(): boolean {
    const { connected, online } = connection.store.getState();
    return connected || online;
  }

  function amend(id: string, change: Partial<OutgoingMail>): Promise<void> {
    return records.update(id, mail => mail && { ...mail, ...change });
  }

  function markSent(id: string): Promise<void> {
    return amend(id, { sendState: 'sent' }).then(tidying.nudge);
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
      await markSent(mail.id);
    } catch (error) {
      const problem = hasSignal() && problemOf(error);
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
    while (hasSignal()) {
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

  /** If only the replies were lost, a message has arrived although it failed. */
  function noticeArrivals(): void {
    for (const { id, thread, sendState } of records.all()) {
      const hasArrived =
        sendState === 'failed' &&
        cache.get(messagesOf(thread.id))?.items.some(message => message.id === id);
      if (hasArrived) bestEffort(markSent(id).then(sending.nudge));
    }
  }

  const sending = chore(sendAll);
  const tidying = chore(handOverToCache);
  onAbort(signal, cache.store.subscribe(noticeArrivals));
  onAbort(signal, records.store.subscribe(noticeArrivals));
  sending.nudge();
  tidying.nudge();

  return {
    records,
    async send(letter) {
      await records.put(letter.id, {
        ...letter,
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
