import { groupedBy, uniqueById } from '@/lib/collections';
import type { Change } from '@/services/change';
import { readReceipt } from '@/services/mail.service';
import type { FileRef, MailFolder, MailMessage, MailThread } from '@fernleaf/contract';

import type { LocalAttachment } from './attachments.store';
import type { Envelope, OutgoingMail, SendProblem } from './outgoing-mail';

// Screens show the server's mail together with what still waits on the phone.

export interface ShownThread extends Envelope, Pick<MailThread, 'lastMessageAt' | 'preview'> {
  unread: number;
  sendState: MailMessage['sendState'];
}

export interface ShownMessage extends Omit<MailMessage, 'attachment' | 'position'> {
  attachment: FileRef | LocalAttachment | null;
  problem?: SendProblem;
}

export function unreadIn(thread: MailThread, waiting: ReadonlyMap<string, Change>): number {
  return waiting.has(readReceipt(thread.id, thread.lastMessageId).key)
    ? 0
    : thread.unreadForStudent;
}

function withOutgoing(thread: ShownThread, outgoing: OutgoingMail[] = []): ShownThread {
  const last = outgoing.at(-1);
  if (!last) return thread;
  const sendState = outgoing.some(mail => mail.sendState === 'failed') ? 'failed' : last.sendState;
  if (last.writtenAt < thread.lastMessageAt) return { ...thread, sendState };
  return { ...thread, sendState, lastMessageAt: last.writtenAt, preview: last.body };
}

export function shownThreads(
  folder: MailFolder,
  threads: MailThread[],
  outbox: OutgoingMail[],
  waiting: ReadonlyMap<string, Change>
): ShownThread[] {
  const known = threads.map((thread): ShownThread => ({
    ...thread,
    unread: unreadIn(thread, waiting),
    sendState: 'sent',
  }));
  const local = outbox.map(({ thread }): ShownThread => ({
    ...thread,
    lastMessageAt: '',
    preview: '',
    unread: 0,
    sendState: 'queued',
  }));
  const outgoing = groupedBy(outbox, mail => mail.thread.id);
  return uniqueById(folder === 'sent' ? [...known, ...local] : known)
    .map(thread => withOutgoing(thread, outgoing.get(thread.id)))
    .sort((a, b) => Date.parse(b.lastMessageAt) - Date.parse(a.lastMessageAt));
}

/** Both the server's messages and the result stand newest first. */
export function shownMessages(messages: MailMessage[], outgoing: OutgoingMail[]): ShownMessage[] {
  const delivered = new Set(messages.map(({ id }) => id));
  const local = outgoing
    .filter(({ id }) => !delivered.has(id))
    .map(({ id, thread, body, attachment, writtenAt, sendState, problem }) => ({
      id,
      threadId: thread.id,
      fromStudent: true,
      body,
      attachment,
      sentAt: writtenAt,
      sendState,
      problem,
    }));
  return [...local.reverse(), ...messages];
}
