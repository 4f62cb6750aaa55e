import { useTranslation } from 'react-i18next';

import { isNoteChange, syncedPositions } from '@/services/study.service';

import { useRecords } from './useRecords';
import { useRuntime } from './useRuntime';
import { useStudentScope } from './useStudentScope';
import { useToast } from './useToast';

export interface SignOut {
  /** What signing out now would lose. */
  warnings: string[];
  hasDownloads: boolean;
  signOut(keepDownloads: boolean): void;
}

export function useSignOut(): SignOut {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const { downloads, drafts, outbox, pending } = useStudentScope();
  const toast = useToast();
  const changes = useRecords(pending.records);
  const unsent = useRecords(outbox.records).filter(({ sendState }) => sendState !== 'sent');

  const counts = [
    [
      'unsentMail',
      unsent.length + useRecords(drafts.mail).length + useRecords(drafts.replies).length,
    ],
    ['unsyncedNotes', changes.filter(isNoteChange).length + useRecords(drafts.notes).length],
    ['unsyncedPositions', changes.filter(({ path }) => path === syncedPositions.path).length],
  ] as const;

  return {
    warnings: counts.flatMap(([what, count]) => (count > 0 ? t(`signOut.${what}`, { count }) : [])),
    hasDownloads: useRecords(downloads.installed).length > 0,
    signOut: keepDownloads =>
      session.signOut({ keepDownloads }).catch(() => toast(t('signOut.failed'))),
  };
}
