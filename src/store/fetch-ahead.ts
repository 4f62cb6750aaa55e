import { authConfig } from '@/services/auth.service';
import { courses, modulesOf } from '@/services/courses.service';
import { faq } from '@/services/editorial.service';
import { folders, messagesOf } from '@/services/mail.service';
import type { Resource } from '@/services/resource';
import { notesOf, syncedPositions } from '@/services/study.service';
import { isReadable } from '@fernleaf/contract';

import type { StudentCore } from './student-core';

/** Fetches what the offline banner promises, one request at a time so that screens come first. */
export function createFetchAhead({ cache, connection, timing }: StudentCore): () => Promise<void> {
  const fetchedAt = new Map<string, number>();
  let hasMissedAny = false;

  function isDue({ path }: Resource<unknown>): boolean {
    return Date.now() - (fetchedAt.get(path) ?? 0) >= timing.fetchAheadInterval;
  }

  async function fetchEach(resources: Resource<unknown>[]): Promise<void> {
    for (const resource of resources) {
      if (!connection.store.getState().online) return;
      if (await cache.refresh(resource)) fetchedAt.set(resource.path, Date.now());
      else hasMissedAny = true;
    }
  }

  function threadsWithNewMail(): Resource<unknown>[] {
    return Object.values(folders)
      .flatMap(folder => cache.get(folder)?.items ?? [])
      .filter(
        ({ id, lastMessageId }) => cache.get(messagesOf(id))?.thread.lastMessageId !== lastMessageId
      )
      .map(({ id }) => messagesOf(id));
  }

  return async () => {
    hasMissedAny = false;
    const enrolled = cache.get(courses)?.items ?? [];
    const modules = enrolled
      .filter(({ status }) => isReadable(status))
      .map(({ id }) => modulesOf(id));
    const notes = enrolled.map(({ id }) => notesOf(id));

    await fetchEach([...modules, syncedPositions, folders.sent].filter(isDue));
    await fetchEach(threadsWithNewMail());
    await fetchEach([...notes, authConfig, faq].filter(isDue));
    if (hasMissedAny) throw new Error('Some reads are still to be made');
  };
}
