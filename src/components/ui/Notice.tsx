import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radius, space, TONES, useColors } from '@/theme';

import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = {
  primary: 'information-circle',
  warning: 'warning',
  danger: 'alert-circle',
} as const;

interface Props {
  text: string;
  tone?: keyof typeof ICONS;
  icon?: IconName;
  actions?: Action[];
  onDismiss?(): void;
}

export function Notice({
  text,
  tone = 'primary',
  icon = ICONS[tone],
  actions,
  onDismiss,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { ink, ground } = TONES[tone];
  useAnnouncement(tone === 'primary' ? null : text);
  return (
    <Row gap="xs" style={[styles.notice, { backgroundColor: useColors()[ground] }]}>
      <Column fill>
        <Row gap="sm" style={[styles.message, actions && styles.aboveActions]}>
          <Icon name={icon} color={ink} />
          <Text color={ink}>{text}</Text>
        </Row>
        <Row wrap style={styles.actions}>
          {actions?.map(({ label, onPress }) => (
            <Touchable key={label} onPress={() => onPress()} style={styles.action}>
              <Text color={ink} style={styles.link}>
                {label}
              </Text>
            </Touchable>
          ))}
        </Row>
      </Column>
      {onDismiss && (
        <IconButton icon="close" tone={tone} label={t('common.close')} onPress={onDismiss} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-start', borderRadius: radius.control },
  message: { alignItems: 'flex-start', padding: space.md },
  aboveActions: { paddingBottom: 0 },
  actions: { rowGap: 0, columnGap: space.xl, paddingLeft: 40, paddingRight: space.md },
  action: { maxWidth: '100%' },
  link: { fontWeight: '700', textDecorationLine: 'underline' },
});
