import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { usePreference } from '@/hooks/usePreference';
import { usePushPermission } from '@/hooks/usePushPermission';

/** Says what notifications are for, before the system's own prompt asks. */
function Invitation({ onDismiss }: { onDismiss?(): void }): ReactNode {
  const { t } = useTranslation();
  const { permission, ask } = usePushPermission();
  if (permission !== 'undecided') return null;
  return (
    <Notice
      icon="notifications"
      text={t('notifications.invitation')}
      actions={[{ label: t('notifications.allow'), onPress: ask }]}
      onDismiss={onDismiss}
    />
  );
}

export function PushInvitation(): ReactNode {
  const [isDismissed, setDismissed] = usePreference('pushInvitationDismissed');
  return isDismissed ? null : <Invitation onDismiss={() => setDismissed(true)} />;
}

export function PushPermissionHint(): ReactNode {
  const { t } = useTranslation();
  const { permission, openSettings } = usePushPermission();
  if (permission !== 'denied') return <Invitation />;
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      text={t('notifications.denied')}
      actions={[{ label: t('notifications.openSettings'), onPress: openSettings }]}
    />
  );
}
