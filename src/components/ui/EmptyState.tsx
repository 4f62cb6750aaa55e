import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, type Tone, TONES, useColors } from '@/theme';

import { type Action, Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  line?: string;
  tone?: Tone;
  action?: Action;
}

export function EmptyState({ icon, title, line, tone = 'primary', action }: Props): ReactNode {
  const { ink, ground } = TONES[tone];
  return (
    <View style={styles.state}>
      <View style={[styles.circle, { backgroundColor: useColors()[ground] }]}>
        <Icon name={icon} color={ink} size={40} />
      </View>
      <Text variant="title" role="heading" centered>
        {title}
      </Text>
      {!!line && (
        <Text color="textSoft" centered>
          {line}
        </Text>
      )}
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
  action: { minWidth: 160, maxWidth: '100%', marginTop: space.sm },
  circle: {
    width: 88,
    height: 88,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
