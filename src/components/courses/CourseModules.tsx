import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BulkActions } from '@/components/downloads/BulkActions';
import { Button, Card, Column, EmptyState, PageList, Placeholder, Text } from '@/components/ui';
import { useModules } from '@/hooks/useCourses';
import { sumOf } from '@/lib/collections';
import { routes } from '@/lib/routes';
import type { Course, Module } from '@fernleaf/contract';

import { BookletRow } from './BookletRow';
import { CourseSummary } from './CourseSummary';

function ModuleCard({ module, number }: { module: Module; number: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Column accessible role="heading">
        <Text variant="label" color="primary">
          {t('courses.module', { number })}
        </Text>
        <Text variant="title">{module.title}</Text>
      </Column>
      {module.booklets.map(booklet => (
        <BookletRow key={booklet.id} courseId={module.courseId} booklet={booklet} />
      ))}
      {module.booklets.length === 0 && <Text color="textSoft">{t('courses.noBooklets')}</Text>}
    </Card>
  );
}

export function CourseModules({ course }: { course: Course }): ReactNode {
  const { t } = useTranslation();
  const reading = useModules(course.id);
  const modules = reading.data?.items;
  return (
    <PageList
      data={modules}
      initialNumToRender={3}
      refresh={reading.refresh}
      renderItem={({ item, index }) => <ModuleCard module={item} number={index + 1} />}
      ListHeaderComponent={
        <CourseSummary
          course={course}
          bookletCount={modules && sumOf(modules, ({ booklets }) => booklets.length)}
        >
          <Button
            icon="sparkles"
            label={t('assistant.open')}
            onPress={() => router.navigate(routes.assistant(course.id))}
          />
          <BulkActions courseId={course.id} />
        </CourseSummary>
      }
      ListEmptyComponent={
        modules ? (
          <EmptyState
            icon="albums"
            title={t('courses.noModules')}
            line={t('courses.noModulesLine')}
          />
        ) : (
          <Placeholder {...reading} />
        )
      }
    />
  );
}
