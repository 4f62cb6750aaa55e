import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, themed } from '@/theme';

import { Text } from './Text';

/** Stays above a chat, whose own top soon scrolls out of sight. */
export function ChatHeading({ title, detail }: { title: string; detail?: string }): ReactNode {
  return (
    <View style={useStyles().heading}>
      <Text variant="strong" role="heading" numberOfLines={3}>
        {title}
      </Text>
      {!!detail && (
        <Text variant="detail" color="textSoft" numberOfLines={3}>
          {detail}
        </Text>
      )}
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    heading: {
      // Where the keyboard leaves little room, this gives way and the input bar does not.
      flexShrink: 1,
      overflow: 'hidden',
      paddingHorizontal: space.lg,
      paddingVertical: space.sm,
      borderBottomWidth: 1,
      borderBottomColor: colors.hairline,
    },
  })
);
