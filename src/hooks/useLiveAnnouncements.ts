import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useAnnouncement } from './useAnnouncement';
import { useOnline } from './useOnline';
import { useStudentScope } from './useStudentScope';

export function useLiveAnnouncements(): void {
  const { t } = useTranslation();
  const { live } = useStudentScope();
  useAnnouncement(useOnline() ? null : t('common.offline'));
  useEffect(
    () =>
      live.onEvent(({ type }) => {
        if (type === 'grade.changed')
          AccessibilityInfo.announceForAccessibility(t('grades.changed'));
        if (type === 'mail.received') AccessibilityInfo.announceForAccessibility(t('mail.arrived'));
      }),
    [live, t]
  );
}
