import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, ListRow, ToggleRow, Touchable } from '@/components/ui';
import { useRuntime } from '@/hooks/useRuntime';
import type { QuietHours } from '@fernleaf/contract';

import { QuietHoursSheet, type Span } from './QuietHoursSheet';

const NIGHT: Span = { start: '22:00', end: '07:00' };

interface Props {
  quietHours: QuietHours | null;
  onChange(quietHours: QuietHours | null): void;
}

export function QuietHoursCard({ quietHours, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { system } = useRuntime().device;
  const [isEditing, setEditing] = useState(false);
  const save = (span: Span): void => onChange({ ...span, timeZone: system.timeZone() });
  return (
    <Card>
      <ToggleRow
        icon="moon"
        title={t('notifications.quietHours')}
        detail={t('notifications.quietHoursLine')}
        value={quietHours !== null}
        onChange={isOn => (isOn ? save(NIGHT) : onChange(null))}
      />
      {quietHours && (
        <>
          <Divider />
          <Touchable onPress={() => setEditing(true)}>
            <ListRow
              icon="time"
              title={t('notifications.quietSpan', { start: quietHours.start, end: quietHours.end })}
              detail={quietHours.timeZone.replaceAll('_', ' ')}
            />
          </Touchable>
          {isEditing && (
            <QuietHoursSheet span={quietHours} onSave={save} onClose={() => setEditing(false)} />
          )}
        </>
      )}
    </Card>
  );
}
