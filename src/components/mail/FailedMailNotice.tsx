import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useRecords } from '@/hooks/useRecords';
import { useStudentScope } from '@/hooks/useStudentScope';
import { routes } from '@/lib/routes';

/** Mail fails long after its thread has been left, so Home says so too. */
export function FailedMailNotice(): ReactNode {
  const { t } = useTranslation();
  const failed = useRecords(useStudentScope().outbox.records).find(
    mail => mail.sendState === 'failed'
  );
  if (!failed) return null;
  const { id, subject } = failed.thread;
  return (
    <Notice
      tone="danger"
      text={t('mail.notSent', { subject })}
      actions={[
        { label: t('mail.showMessage'), onPress: () => router.navigate(routes.thread(id)) },
      ]}
    />
  );
}
