import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, Divider, Figures, Row, Text } from '@/components/ui';
import { useDownloadedCount } from '@/hooks/useDownloads';
import { useFormats } from '@/hooks/useFormats';
import { routes } from '@/lib/routes';
import type { Course } from '@fernleaf/contract';

interface Props {
  course: Course;
  bookletCount?: number;
  children?: ReactNode;
}

export function CourseSummary({ course, bookletCount, children }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const figures = [
    {
      label: t('courses.progress'),
      value: t('common.percent', { percent: course.progressPercent }),
    },
    { label: t('courses.booklets'), value: bookletCount ?? '–' },
    { label: t('courses.onPhone'), value: useDownloadedCount(course.id) },
  ];
  return (
    <Card>
      <Column>
        <Text variant="title" role="heading">
          {course.title}
        </Text>
        <Text variant="detail" color="textSoft">
          {t('courses.facts', { tutor: course.tutorName, date: formats.date(course.startDate) })}
        </Text>
      </Column>
      <Divider />
      <Figures figures={figures} />
      <Column gap="sm">
        {children}
        <Row wrap gap="sm">
          <Button
            grow
            tone="primary"
            icon="bookmarks"
            label={t('notes.short')}
            onPress={() => router.navigate(routes.notes(course.id))}
          />
          <Button
            grow
            tone="primary"
            icon="locate"
            label={t('target.title')}
            onPress={() => router.navigate(routes.targetGrade(course.id))}
          />
        </Row>
      </Column>
    </Card>
  );
}
