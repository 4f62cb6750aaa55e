import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { type ColorName, typography, useColors } from '@/theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  style,
  ...props
}: Props): ReactNode {
  const colors = useColors();
  const look = {
    color: colors[color],
    flexShrink: 1,
    minWidth: 0,
    textAlign: centered ? 'center' : 'auto',
  } as const;
  return (
    <NativeText
      android_hyphenationFrequency="normal"
      style={[typography[variant], look, style]}
      {...props}
    />
  );
}
