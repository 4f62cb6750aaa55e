import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space, type Tone, TONES, useColors } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: Props): ReactNode {
  const { ink, ground } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: useColors()[ground] }]}>
      {icon && <Icon name={icon} color={ink} size={14} />}
      <Text variant="label" color={ink}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
    maxWidth: '100%',
  },
});
