import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Reading } from '@/hooks/useResource';
import { goBack } from '@/lib/routes';

import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

const ICONS = { offline: 'cloud-offline', timeout: 'hourglass', server: 'alert-circle' } as const;

/** Stands in for data that is not there: a skeleton while it loads, or why it did not. */
export function Placeholder({
  failure,
  refresh,
}: Pick<Reading<unknown>, 'failure' | 'refresh'>): ReactNode {
  const { t } = useTranslation();
  if (!failure) return <Skeleton />;
  if (failure === 'gone') return <Gone />;
  return (
    <EmptyState
      icon={ICONS[failure]}
      tone="warning"
      title={t(`failure.${failure}.title`)}
      line={t(`failure.${failure}.line`)}
      action={{ label: t('common.retry'), onPress: refresh }}
    />
  );
}

export function Gone(): ReactNode {
  const { t } = useTranslation();
  const action = { label: t('common.back'), onPress: goBack };
  return (
    <EmptyState
      icon="eye-off"
      tone="neutral"
      title={t('failure.gone.title')}
      line={t('failure.gone.line')}
      action={action}
    />
  );
}
