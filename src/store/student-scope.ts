import type { Credentials } from '@/services/credentials.service';
import { createLive, type Live } from '@/services/live.service';
import type { ReadingPosition } from '@fernleaf/contract';

import { type Attachments, createAttachments } from './attachments.store';
import { type Downloads, openDownloads } from './downloads.store';
import { type Drafts, openDrafts } from './drafts.store';
import { openOutbox, type Outbox } from './outbox.store';
import { openPending, type Pending } from './pending.store';
import { openPreferences, type Preferences } from './preferences.store';
import { type Push, startPush } from './push.store';
import { openRecords, type Records } from './records.store';
import type { Runtime } from './runtime';
import { type Search, startSearch } from './search.store';
import { openStudentCore, type StudentCore } from './student-core';
import { startSync } from './sync';

/** All that belongs to the signed-in student. Nothing in it can see another student's things. */
export interface StudentScope extends StudentCore {
  deviceId: string;
  live: Live;
  preferences: Preferences;
  pending: Pending;
  downloads: Downloads;
  search: Search;
  outbox: Outbox;
  attachments: Attachments;
  push: Push;
  /** Where this device last was in each booklet and format. */
  positions: Records<ReadingPosition>;
  drafts: Drafts;
}

interface Options {
  studentId: string;
  deviceId: string;
  credentials: Credentials;
  signal: AbortSignal;
}

/** Waits only for the phone's own storage, never for the network. */
export async function openStudentScope(
  runtime: Runtime,
  { studentId, deviceId, credentials, signal }: Options
): Promise<StudentScope> {
  const core = await openStudentCore(runtime, studentId, credentials.api, signal);
  const { personal } = core.shelves;
  const preferences = await openPreferences(core);
  const [pending, downloads, outbox, positions, drafts] = await Promise.all([
    openPending(core),
    openDownloads(core, preferences),
    openOutbox(core),
    openRecords<ReadingPosition>(personal.within('positions')),
    openDrafts(core),
  ]);

  const attachments = createAttachments(core);
  await attachments.keepOnly([...outbox.records.all(), ...drafts.mail.all()]);

  const live = createLive(runtime.apiUrl, credentials, runtime.timing);
  live.onEvent(({ type }) => type === 'resync' && downloads.retryInterrupted());
  startSync(core, live);
  const search = startSearch(core, downloads);
  const push = startPush(core);
  return {
    ...core,
    deviceId,
    live,
    preferences,
    pending,
    downloads,
    search,
    outbox,
    attachments,
    push,
    positions,
    drafts,
  };
}

/** Call it after the scope's signal has aborted. */
export async function eraseStudentScope(
  scope: StudentScope,
  { keepDownloads }: { keepDownloads: boolean }
): Promise<void> {
  await scope.shelves.personal.clear();
  await scope.attachments.erase();
  if (keepDownloads) return;
  await scope.search.erase();
  await scope.device.files.remove(scope.folder);
  await scope.shelves.downloads.clear();
}
