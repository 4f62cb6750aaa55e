import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { radius, space, type Tone, TONES, useColors } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress(): void;
}

interface Props extends Action {
  icon?: IconName;
  tone?: Tone;
  busy?: boolean;
  disabled?: boolean;
  /** Shares a row's width with its siblings. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  tone = 'solid',
  busy,
  disabled,
  grow,
}: Props): ReactNode {
  const colors = useColors();
  const { ink, ground } = TONES[tone];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, grow && styles.grow, { backgroundColor: colors[ground] }]}
    >
      {busy ? <ActivityIndicator color={colors[ink]} /> : icon && <Icon name={icon} color={ink} />}
      <Text variant="strong" color={ink} centered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  grow: { flexGrow: 1 },
});
