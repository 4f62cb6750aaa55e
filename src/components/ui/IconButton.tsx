import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, type Tone, TONES, useColors } from '@/theme';

import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props extends Action {
  icon: IconName;
  /** With no tone it has no ground. */
  tone?: Tone;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone, disabled }: Props): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, tone && { backgroundColor: colors[TONES[tone].ground] }]}
    >
      <Icon name={icon} size={22} color={TONES[tone ?? 'neutral'].ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radius.control },
});
