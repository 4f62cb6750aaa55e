import { router } from 'expo-router';
import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Column, IconButton, ProgressBar, Row, Text } from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import type { GradeSummary } from '@/lib/grade-rows';
import { routes } from '@/lib/routes';
import { space } from '@/theme';

interface Props {
  id: string;
  title: string;
  summary: GradeSummary;
}

export const CourseHeader = memo(function CourseHeader({ id, title, summary }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { average, graded, total, percent } = summary;
  return (
    <Column gap="sm" style={styles.header}>
      <Row>
        <Column fill gap="xs">
          <Text variant="title" role="heading">
            {title || t('downloads.otherCourse')}
          </Text>
          <Row wrap gap="sm">
            {average === null ? (
              <Badge label={t('grades.noAverage')} />
            ) : (
              <Badge tone="solid" label={t('grades.average', { grade: formats.grade(average) })} />
            )}
            <Text variant="detail" color="textSoft">
              {t('grades.gradedOf', { graded, total })}
            </Text>
          </Row>
        </Column>
        <IconButton
          icon="locate"
          tone="primary"
          label={t('target.openFor', { title })}
          onPress={() => router.navigate(routes.targetGrade(id))}
        />
      </Row>
      <ProgressBar percent={percent} withFigure />
    </Column>
  );
}, isEqual);

const styles = StyleSheet.create({ header: { paddingTop: space.sm } });
