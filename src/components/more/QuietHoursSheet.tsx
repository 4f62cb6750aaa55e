import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, IconButton, Notice, Row, Sheet, Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { type QuietHours, shiftClockTime } from '@fernleaf/contract';

export type Span = Pick<QuietHours, 'start' | 'end'>;

function Clock({
  which,
  time,
  onChange,
}: {
  which: string;
  time: string;
  onChange(time: string): void;
}): ReactNode {
  const { t } = useTranslation();
  const shift = (minutes: number): void => onChange(shiftClockTime(time, minutes));
  useAnnouncement(`${which} ${time}`);
  return (
    <Column gap="xs">
      <Text variant="label" color="textSoft" centered>
        {which}
      </Text>
      <Row gap="xs" style={styles.centered}>
        <IconButton
          icon="chevron-up"
          tone="neutral"
          label={t('notifications.hourLater', { which })}
          onPress={() => shift(60)}
        />
        <IconButton
          icon="chevron-up"
          tone="neutral"
          label={t('notifications.quarterLater', { which })}
          onPress={() => shift(15)}
        />
      </Row>
      <Text variant="display" centered>
        {time}
      </Text>
      <Row gap="xs" style={styles.centered}>
        <IconButton
          icon="chevron-down"
          tone="neutral"
          label={t('notifications.hourEarlier', { which })}
          onPress={() => shift(-60)}
        />
        <IconButton
          icon="chevron-down"
          tone="neutral"
          label={t('notifications.quarterEarlier', { which })}
          onPress={() => shift(-15)}
        />
      </Row>
    </Column>
  );
}

export function QuietHoursSheet({
  span,
  onSave,
  onClose,
}: {
  span: Span;
  onSave(span: Span): void;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const [start, setStart] = useState(span.start);
  const [end, setEnd] = useState(span.end);

  function save(): void {
    onClose();
    onSave({ start, end });
  }

  return (
    <Sheet title={t('notifications.quietHours')} onClose={onClose}>
      <Row wrap style={styles.clocks}>
        <Clock which={t('notifications.start')} time={start} onChange={setStart} />
        <Clock which={t('notifications.end')} time={end} onChange={setEnd} />
      </Row>
      {start === end && <Notice tone="warning" text={t('notifications.sameTime')} />}
      <Button label={t('common.save')} disabled={start === end} onPress={save} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  clocks: { justifyContent: 'space-evenly' },
  centered: { justifyContent: 'center' },
});
