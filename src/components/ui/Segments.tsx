import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, themed } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChoiceProps<T> {
  choices: readonly T[];
  value: T;
  labelOf(choice: T): string;
  onChange(choice: NoInfer<T>): void;
}

export function Segments<T extends string>({
  choices,
  value,
  labelOf,
  onChange,
}: ChoiceProps<T>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.track}>
      {choices.map(choice => (
        <Touchable
          key={choice}
          role="radio"
          aria-checked={choice === value}
          onPress={() => onChange(choice)}
          style={[styles.segment, choice === value && styles.chosen]}
        >
          <Text variant="strong" color={choice === value ? 'onPrimary' : 'textSoft'} centered>
            {labelOf(choice)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    track: { flexDirection: 'row', borderRadius: radius.control, backgroundColor: colors.sunken },
    segment: { flex: 1, paddingHorizontal: space.xs, borderRadius: radius.control },
    chosen: { backgroundColor: colors.primary },
  })
);
