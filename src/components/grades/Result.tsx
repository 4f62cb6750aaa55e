import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Column, Text } from '@/components/ui';
import { useResultText } from '@/hooks/useGrades';
import type { Assessment } from '@fernleaf/contract';

/** Never coloured by value: institutions differ in which end of the scale is best. */
export function Result({
  assessment,
  isNew,
}: {
  assessment: Assessment;
  isNew: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Column style={styles.result}>
      <Text variant="headline">{useResultText(assessment)}</Text>
      {isNew && <Badge tone="warning" label={t('grades.new')} />}
    </Column>
  );
}

const styles = StyleSheet.create({ result: { alignItems: 'flex-end' } });
