import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Column, Row, Skeleton, Text } from '@/components/ui';
import { useStudent } from '@/hooks/useStudent';
import { radius, themed } from '@/theme';

function initialsOf(name: string): string {
  const [first = '', ...others] = name.split(/\s+/).map(([letter]) => letter);
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

export function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const student = useStudent().data;
  if (!student) return <Skeleton cards={1} />;
  return (
    <Card accessible>
      <Row gap="lg">
        <View aria-hidden style={styles.avatar}>
          <Text variant="headline" color="onPrimary" allowFontScaling={false}>
            {initialsOf(student.displayName)}
          </Text>
        </View>
        <Column fill>
          <Text variant="title">{student.displayName}</Text>
          <Text variant="detail" color="textSoft">
            {t('more.studentNumber', { number: student.studentNumber })}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    avatar: {
      width: 56,
      height: 56,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: colors.primary,
    },
  })
);
