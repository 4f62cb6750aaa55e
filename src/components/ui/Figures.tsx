import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './Layout';
import { Text } from './Text';

export function Figures({
  figures,
}: {
  figures: { label: string; value: string | number }[];
}): ReactNode {
  return (
    <Row wrap style={styles.row}>
      {figures.map(({ label, value }) => (
        <Column key={label} accessible>
          <Text variant="headline" color="primary" centered>
            {value}
          </Text>
          <Text variant="caption" color="textSoft" centered>
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'space-around' } });
