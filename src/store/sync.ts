import { onAbort } from '@/lib/async';
import { authConfig } from '@/services/auth.service';
import { assessments, courses, modulesOf } from '@/services/courses.service';
import { faq, news } from '@/services/editorial.service';
import type { Live } from '@/services/live.service';
import { folders, messagesOf } from '@/services/mail.service';
import type { Resource } from '@/services/resource';
import { me } from '@/services/student.service';
import { notesOf, syncedPositions } from '@/services/study.service';
import { isReadable, type LiveEvent } from '@fernleaf/contract';

import { type Cache, reloadAll } from './cache.store';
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

/** Fetches what the offline banner promises, one request at a time so that screens come first. */
async function fetchAhead({ cache, connection }: StudentCore): Promise<void> {
  let hasMissedAny = false;
  async function fetchEach(resources: Resource<unknown>[]): Promise<void> {
    for (const resource of resources) {
      if (connection.store.getState().online && !(await cache.refresh(resource)))
        hasMissedAny = true;
    }
  }

  const enrolled = cache.get(courses)?.items ?? [];
  await fetchEach(
    enrolled.filter(({ status }) => isReadable(status)).map(({ id }) => modulesOf(id))
  );
  await fetchEach([syncedPositions, folders.sent]);

  const threads = Object.values(folders).flatMap(folder => cache.get(folder)?.items ?? []);
  for (const { id, lastMessageId } of threads) {
    const isCurrent = cache.get(messagesOf(id))?.thread.lastMessageId === lastMessageId;
    if (!isCurrent) await fetchEach([messagesOf(id)]);
  }
  await fetchEach([...enrolled.map(({ id }) => notesOf(id)), authConfig, faq]);
  if (hasMissedAny) throw new Error('Some reads are still to be made');
}

/** Keeps the cache current: by live events, by polling while there are none, and by catching up. */
export function startSync(core: StudentCore, live: Live): void {
  const { cache, chore, connection, device, signal, timing } = core;
  const ahead = chore(() => fetchAhead(core));

  // No second event will come for a change whose read has failed.
  const missed = new Map<string, Resource<unknown>>();
  const retrying = chore(async () => {
    if (!connection.store.getState().online) return;
    for (const resource of [...missed.values()]) {
      await reloadAll(cache, [resource]);
      missed.delete(resource.path);
    }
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
  onAbort(signal, live.onEvent(apply));
  onAbort(signal, connection.onReturn(catchUp));
  onAbort(signal, connection.store.subscribe(closeInBackground));
  onAbort(signal, device.push.onReceive(onPush));
}
