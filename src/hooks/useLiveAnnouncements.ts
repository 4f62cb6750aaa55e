import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { assessments } from '@/services/courses.service';
import { folders } from '@/services/mail.service';
import { type Entries, entryOf } from '@/store/cache.store';

import { useAnnouncement } from './useAnnouncement';
import { useOnline } from './useOnline';
import { useStudentScope } from './useStudentScope';

const gradesIn = (entries: Entries): unknown => entryOf(entries, assessments)?.data;
const unreadIn = (entries: Entries): number | undefined =>
  entryOf(entries, folders.inbox)?.data?.unreadTotal;

/** Goes by the cache, so that it speaks whether a change came by socket, by polling or by push. */
export function useLiveAnnouncements(): void {
  const { t } = useTranslation();
  const { cache } = useStudentScope();
  useAnnouncement(useOnline() ? null : t('common.offline'));
  useEffect(
    () =>
      cache.store.subscribe(({ entries: now }, { entries: before }) => {
        const hasNewGrades = gradesIn(before) && gradesIn(now) !== gradesIn(before);
        const hasNewMail = (unreadIn(now) ?? 0) > (unreadIn(before) ?? Infinity);
        if (hasNewGrades) AccessibilityInfo.announceForAccessibility(t('grades.changed'));
        if (hasNewMail) AccessibilityInfo.announceForAccessibility(t('mail.arrived'));
      }),
    [cache, t]
  );
}
