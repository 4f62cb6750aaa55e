import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListRow } from '@/components/ui';
import { useUnreadCount } from '@/hooks/useMail';

export function UnreadMailCard(): ReactNode {
  const { t } = useTranslation();
  const count = useUnreadCount();
  const texts =
    count === undefined
      ? { title: t('home.campusMail') }
      : { title: t('home.unread', { count }), detail: t('home.campusMail') };
  return (
    <Card onPress={() => router.navigate('/mail')}>
      <ListRow
        icon={count ? 'mail-unread' : 'mail'}
        tone={count ? 'warning' : 'primary'}
        {...texts}
      />
    </Card>
  );
}
