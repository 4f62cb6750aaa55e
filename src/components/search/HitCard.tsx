import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, Text } from '@/components/ui';
import { excerptOf, termsOf } from '@/lib/search-terms';
import type { Hit } from '@/store/search.store';
import { themed } from '@/theme';

export function HitCard({
  hit,
  query,
  onPress,
}: {
  hit: Hit;
  query: string;
  onPress(): void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { copy, section, place } = hit;
  const where = [
    copy.title,
    section !== copy.title && section,
    place.format === 'pdf' && t('reader.page', { page: place.page }),
  ];
  return (
    <Card onPress={onPress}>
      <Column gap="xs">
        <Text variant="label" color="primary" numberOfLines={2}>
          {where.filter(Boolean).join(' · ')}
        </Text>
        <Text>
          {excerptOf(hit.text, termsOf(query)).map(({ text, isMatch }, index) =>
            isMatch ? (
              <Text key={index} color="warning" style={styles.match}>
                {text}
              </Text>
            ) : (
              text
            )
          )}
        </Text>
      </Column>
    </Card>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({ match: { fontWeight: '700', backgroundColor: colors.warningTint } })
);
