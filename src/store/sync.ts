import { onAbort } from '@/lib/async';
import { assessments, courses } from '@/services/courses.service';
import { news } from '@/services/editorial.service';
import type { Live } from '@/services/live.service';
import { folders, messagesOf } from '@/services/mail.service';
import type { Resource } from '@/services/resource';
import { me } from '@/services/student.service';
import type { LiveEvent } from '@fernleaf/contract';

import { type Cache, entryOf } from './cache.store';
import { createFetchAhead } from './fetch-ahead';
import type { StudentCore } from './student-core';

const HOME = [me, courses, assessments, folders.inbox, news];

function changedBy(event: LiveEvent, cache: Cache): Resource<unknown>[] {
  switch (event.type) {
    case 'grade.changed':
      return [assessments, courses];
    case 'mail.received':
      return [folders.inbox, folders.sent, messagesOf(event.threadId)];
    case 'news.published':
      return [news];
    default:
      return [...HOME, ...cache.watched()];
  }
}

/** Keeps the cache current: by live events, by polling while there are none, and by catching up. */
export function startSync(core: StudentCore, live: Live): void {
  const { cache, chore, connection, device, signal, timing } = core;
  const ahead = chore(createFetchAhead(core));

  // No second event will come for a change whose read has failed.
  const missed = new Map<string, Resource<unknown>>();
  const retrying = chore(async () => {
    if (!connection.store.getState().online) return;
    for (const resource of [...missed.values()]) {
      if (await cache.reload(resource)) missed.delete(resource.path);
    }
    if (missed.size > 0) throw new Error('Some changes are still unread');
  });

  async function reload(resource: Resource<unknown>): Promise<void> {
    if (await cache.reload(resource)) return;
    missed.set(resource.path, resource);
    retrying.nudge();
  }

  async function apply(event: LiveEvent): Promise<void> {
    await Promise.all(changedBy(event, cache).map(reload));
    if (event.type === 'resync') ahead.nudge();
  }

  function catchUp(): void {
    if (connection.store.getState().inForeground) live.start();
    void apply({ type: 'resync' });
  }

  async function pollGrades(): Promise<void> {
    const { online, inForeground } = connection.store.getState();
    if (live.isConnected() || !online || !inForeground) return;
    const before = cache.get(assessments);
    await cache.refresh(assessments);
    if (cache.get(assessments) !== before) await cache.reload(courses);
  }

  // The system suspends a socket in the background without closing it.
  function closeInBackground({ inForeground }: { inForeground: boolean }): void {
    if (!inForeground) live.stop();
  }

  function onPush(): void {
    if (!live.isConnected()) catchUp();
  }

  catchUp();
  const polling = setInterval(pollGrades, timing.pollInterval);
  onAbort(signal, () => clearInterval(polling));
  onAbort(signal, live.stop);
  onAbort(
    signal,
    cache.store.subscribe((now, before) => {
      if (entryOf(now.entries, courses)?.data !== entryOf(before.entries, courses)?.data)
        ahead.nudge();
    })
  );
  onAbort(signal, live.onEvent(apply));
  onAbort(signal, connection.onReturn(catchUp));
  onAbort(signal, connection.store.subscribe(closeInBackground));
  onAbort(signal, device.push.onReceive(onPush));
}
