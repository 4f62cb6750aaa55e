import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, themed } from '@/theme';

/** Stays at the foot of a screen, and so above the keyboard. */
export function Bar({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().bar}>{children}</View>;
}

const useStyles = themed(colors =>
  StyleSheet.create({
    bar: {
      gap: space.sm,
      paddingHorizontal: space.lg,
      paddingVertical: space.sm,
      borderTopWidth: 1,
      borderTopColor: colors.hairline,
    },
  })
);
