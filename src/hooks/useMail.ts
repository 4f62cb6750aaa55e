import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { bestEffort } from '@/lib/async';
import { sumOf } from '@/lib/collections';
import { folders, messagesOf, readReceipt } from '@/services/mail.service';
import { entryOf } from '@/store/cache.store';
import {
  type ShownMessage,
  shownMessages,
  type ShownThread,
  shownThreads,
  unreadIn,
} from '@/store/mail-views';
import type { Envelope } from '@/store/outgoing-mail';
import type { MailFolder, MessagePage, ThreadPage } from '@fernleaf/contract';

import { useCourse } from './useCourses';
import { type PagedReading, usePagedResource } from './usePagedResource';
import { useRecords } from './useRecords';
import { type Reading, useCached, useResource } from './useResource';
import { useStudentScope } from './useStudentScope';

export function useInbox(): Reading<ThreadPage> {
  return useResource(folders.inbox);
}

/** Undefined until the inbox has been loaded once. */
export function useUnreadCount(): number | undefined {
  const inbox = useCached(folders.inbox);
  return useStore(
    useStudentScope().pending.records.store,
    waiting =>
      inbox &&
      inbox.unreadTotal -
        sumOf(inbox.items, thread => thread.unreadForStudent - unreadIn(thread, waiting))
  );
}

export function useFolder(
  folder: MailFolder
): PagedReading<ThreadPage> & { threads: ShownThread[] } {
  const { cache, outbox, pending } = useStudentScope();
  const reading = usePagedResource(folders[folder], 'newest-first');
  const outgoing = useRecords(outbox.records);
  const waiting = useStore(pending.records.store);
  const entries = useStore(cache.store, state => state.entries);

  // Older pages are not read again, so a thread that has been opened since knows better.
  const listed = reading.items.map(thread => {
    const opened = entryOf(entries, messagesOf(thread.id))?.data?.thread;
    return opened?.unreadForStudent === 0 && opened.lastMessageAt >= thread.lastMessageAt
      ? opened
      : thread;
  });
  return { ...reading, threads: shownThreads(folder, listed, outgoing, waiting) };
}

export interface Conversation extends PagedReading<MessagePage> {
  envelope: Envelope | undefined;
  isOnServer: boolean;
  messages: ShownMessage[];
}

/** Also marks what the student can see as read. */
export function useConversation(threadId: string): Conversation {
  const { connection, outbox, pending } = useStudentScope();
  const reading = usePagedResource(messagesOf(threadId), 'oldest-first');
  const allOutgoing = useRecords(outbox.records);
  const outgoing = useMemo(
    () => allOutgoing.filter(mail => mail.thread.id === threadId),
    [allOutgoing, threadId]
  );
  const messages = useMemo(() => shownMessages(reading.items, outgoing), [reading.items, outgoing]);

  const thread = reading.data?.thread;
  const isFocused = useIsFocused();
  const inForeground = useStore(connection.store, state => state.inForeground);
  const readUpTo =
    isFocused && inForeground && thread?.unreadForStudent ? thread.lastMessageId : null;
  useEffect(() => {
    if (readUpTo) bestEffort(pending.add(readReceipt(threadId, readUpTo)));
  }, [pending, threadId, readUpTo]);

  const isOnServer = thread !== undefined || outgoing.some(mail => mail.isThreadOnServer);
  return { ...reading, envelope: thread ?? outgoing[0]?.thread, isOnServer, messages };
}

/** The tutor's name or the support team's, with the course if there is one. */
export function useCounterpart(envelope: Envelope): { name: string; courseTitle?: string } {
  const { t } = useTranslation();
  const course = useCourse(envelope.courseId);
  const name =
    (envelope.counterpart === 'tutor' && course?.tutorName) ||
    t(`mail.counterpart.${envelope.counterpart}`);
  return { name, courseTitle: course?.title };
}
