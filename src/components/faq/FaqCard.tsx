import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Icon, ListRow, Text, Touchable } from '@/components/ui';
import { space } from '@/theme';
import type { FaqEntry } from '@fernleaf/contract';

export function FaqCard({ entry }: { entry: FaqEntry }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <Card style={styles.card}>
      <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.question}>
        <ListRow
          title={entry.question}
          end={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />}
        />
      </Touchable>
      {isOpen && (
        <Text selectable color="textSoft" style={styles.answer}>
          {entry.answer}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  question: { padding: space.lg },
  answer: { padding: space.lg, paddingTop: 0 },
});
