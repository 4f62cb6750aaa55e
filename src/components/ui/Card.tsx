import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, space, themed } from '@/theme';

import { Touchable } from './Touchable';

interface Props extends Pick<ViewProps, 'children' | 'style' | 'accessible' | 'aria-selected'> {
  onPress?(): void;
}

export function Card({ onPress, style, ...props }: Props): ReactNode {
  const styles = useStyles();
  if (onPress) return <Touchable onPress={onPress} style={[styles.card, style]} {...props} />;
  return <View style={[styles.card, style]} {...props} />;
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = themed(colors =>
  StyleSheet.create({
    card: {
      gap: space.md,
      padding: space.lg,
      borderRadius: radius.card,
      backgroundColor: colors.card,
      boxShadow: `0 2px 8px ${colors.shadow}`,
    },
    divider: { height: 1, backgroundColor: colors.hairline },
  })
);
