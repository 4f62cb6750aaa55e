import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { GradeList } from '@/components/grades/GradeList';
import { EmptyState, Placeholder } from '@/components/ui';
import { useCourses } from '@/hooks/useCourses';
import { useAssessments, useMarkSeenOnLeaving } from '@/hooks/useGrades';
import { gradeRowsOf } from '@/lib/grade-rows';

export default function GradesScreen(): ReactNode {
  const { t } = useTranslation();
  const { item } = useLocalSearchParams<{ item?: string }>();
  const assessments = useAssessments();
  const courses = useCourses();
  useMarkSeenOnLeaving();

  const rows = useMemo(
    () => gradeRowsOf(assessments.data?.items ?? [], courses.data?.items ?? [], item),
    [assessments.data, courses.data, item]
  );
  return (
    <GradeList
      rows={rows}
      openedId={item}
      refresh={() => Promise.all([assessments.refresh(), courses.refresh()])}
      empty={
        assessments.data ? (
          <EmptyState icon="ribbon" title={t('grades.empty')} line={t('grades.emptyLine')} />
        ) : (
          <Placeholder {...assessments} />
        )
      }
    />
  );
}
