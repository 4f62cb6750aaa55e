import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Page } from '@/components/ui';
import { routes } from '@/lib/routes';
import type { Course } from '@fernleaf/contract';

import { CourseSummary } from './CourseSummary';

export function HiddenMaterial({ course }: { course: Course }): ReactNode {
  const { t } = useTranslation();
  const write = (): void =>
    router.navigate(routes.compose({ to: 'study_support', courseId: course.id }));
  return (
    <Page>
      <CourseSummary course={course} />
      <EmptyState
        icon="lock-closed"
        tone="neutral"
        title={t(course.status === 'paused' ? 'courses.hidden.paused' : 'courses.hidden.cancelled')}
        line={t('courses.hidden.line')}
        action={{ label: t('courses.hidden.action'), onPress: write }}
      />
    </Page>
  );
}
