import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the space that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...props }: Props): ReactNode {
  return <View style={[gap && { gap: space[gap] }, fill && styles.fill, style]} {...props} />;
}

export function Row({ gap = 'md', wrap, style, ...props }: Props & { wrap?: boolean }): ReactNode {
  return <Column gap={gap} style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
