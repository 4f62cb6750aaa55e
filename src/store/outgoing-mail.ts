import { Stalled } from '@/lib/async';
import { Dropped, Refused } from '@/services/api-error';
import type { MailMessage, NewThread } from '@fernleaf/contract';

import type { LocalAttachment } from './attachments.store';

export type Envelope = Omit<NewThread, 'message'>;
export type SendProblem = 'timeout' | 'dropped' | 'server' | 'attachment' | 'refused';

export interface Letter {
  id: string;
  thread: Envelope;
  /** False while the thread is itself queued. Then whichever message arrives first begins it. */
  isThreadOnServer: boolean;
  body: string;
  attachment: LocalAttachment | null;
}

export interface OutgoingMail extends Letter {
  writtenAt: string;
  sendState: MailMessage['sendState'];
  attempts: number;
  problem?: SendProblem;
}

/** Null for what does not count as an attempt: no connection, a 401 or a 429. */
export function problemOf(error: unknown): SendProblem | null {
  if (error instanceof Stalled) return 'timeout';
  if (error instanceof Dropped) return 'dropped';
  if (!(error instanceof Refused) || [401, 429].includes(error.status)) return null;
  if ([413, 415].includes(error.status)) return 'attachment';
  return error.status >= 500 ? 'server' : 'refused';
}

/** The oldest queued message, but for those behind a failed one in their own thread. */
export function nextInLine(queue: OutgoingMail[]): OutgoingMail | undefined {
  const heldThreads = new Set<string>();
  return queue.find(({ thread, sendState }) => {
    if (sendState === 'failed') heldThreads.add(thread.id);
    return sendState === 'queued' && !heldThreads.has(thread.id);
  });
}
