import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { MailMessage } from '@fernleaf/contract';

const LOOKS = {
  queued: { icon: 'time', tone: 'warning' },
  sent: { icon: 'checkmark', tone: 'neutral' },
  failed: { icon: 'alert-circle', tone: 'danger' },
} as const;

export function SendStateBadge({ sendState }: Pick<MailMessage, 'sendState'>): ReactNode {
  const { t } = useTranslation();
  return <Badge {...LOOKS[sendState]} label={t(`mail.sendState.${sendState}`)} />;
}
