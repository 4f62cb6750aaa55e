import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useColors } from '@/theme';

import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface Props extends ListRowProps {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the control, because a switch alone is smaller than a thumb. */
export function ToggleRow({ value, onChange, ...row }: Props): ReactNode {
  const colors = useColors();
  const indicator = (
    <View aria-hidden style={styles.inert}>
      <Switch
        value={value}
        thumbColor={colors.onHero}
        trackColor={{ true: colors.primary, false: colors.outline }}
      />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={row.title}
      aria-checked={value}
      accessibilityHint={row.detail}
      onPress={() => onChange(!value)}
    >
      <ListRow {...row} end={indicator} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
