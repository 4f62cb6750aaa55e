import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, radius, type Tone, TONES, useColors } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export function Icon({ name, color = 'primary', size = 20 }: Props): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}

export function IconTile({ name, tone = 'primary' }: { name: IconName; tone?: Tone }): ReactNode {
  const { ink, ground } = TONES[tone];
  return (
    <View style={[styles.tile, { backgroundColor: useColors()[ground] }]}>
      <Icon name={name} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 42,
    height: 42,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
