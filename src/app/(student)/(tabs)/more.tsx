import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutSheet } from '@/components/auth/SignOutSheet';
import { MenuGroup } from '@/components/more/MenuGroup';
import { ProfileCard } from '@/components/more/ProfileCard';
import { Button, Page } from '@/components/ui';

export default function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const [isLeaving, setLeaving] = useState(false);
  return (
    <Page>
      <ProfileCard />
      <MenuGroup
        title={t('more.campus')}
        rows={[
          {
            href: '/news',
            icon: 'newspaper',
            tone: 'warning',
            title: t('news.title'),
            detail: t('more.newsLine'),
          },
          { href: '/faq', icon: 'help-circle', title: t('faq.title'), detail: t('more.faqLine') },
          {
            href: '/web-campus',
            icon: 'globe',
            title: t('webCampus.title'),
            detail: t('more.webCampusLine'),
          },
        ]}
      />
      <MenuGroup
        title={t('more.thisPhone')}
        rows={[
          {
            href: '/downloads',
            icon: 'download',
            title: t('downloads.title'),
            detail: t('more.downloadsLine'),
          },
          {
            href: '/notifications',
            icon: 'notifications',
            title: t('notifications.title'),
            detail: t('more.notificationsLine'),
          },
        ]}
      />
      <Button
        tone="danger"
        icon="log-out"
        label={t('signOut.action')}
        onPress={() => setLeaving(true)}
      />
      {isLeaving && <SignOutSheet onClose={() => setLeaving(false)} />}
    </Page>
  );
}
