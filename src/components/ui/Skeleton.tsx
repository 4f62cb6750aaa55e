import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, themed } from '@/theme';

import { Card } from './Card';
import { Column, Row } from './Layout';

export function Skeleton({ cards = 4 }: { cards?: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="md" accessible aria-busy aria-label={t('common.loading')}>
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          <Row>
            <View style={[styles.bone, styles.tile]} />
            <Column fill gap="sm">
              <View style={[styles.bone, styles.title]} />
              <View style={[styles.bone, styles.detail]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    bone: { borderRadius: radius.control, backgroundColor: colors.sunken },
    tile: { width: 42, height: 42 },
    title: { width: '75%', height: 14 },
    detail: { width: '45%', height: 10 },
  })
);
