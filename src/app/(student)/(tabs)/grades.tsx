import { useFocusEffect, useLocalSearchParams, useNavigation } from 'expo-router';
import { type ReactNode, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { GradeList } from '@/components/grades/GradeList';
import { EmptyState, Placeholder } from '@/components/ui';
import { useCourses } from '@/hooks/useCourses';
import { useAssessments, useMarkSeenOnLeaving } from '@/hooks/useGrades';
import { refreshAll } from '@/hooks/useResource';
import { gradeRowsOf } from '@/lib/grade-rows';

export default function GradesScreen(): ReactNode {
  const { t } = useTranslation();
  const { item } = useLocalSearchParams<{ item?: string }>();
  const assessments = useAssessments();
  const courses = useCourses();
  const navigation = useNavigation<{ setParams(params: object): void }>();
  useMarkSeenOnLeaving();
  // Forgotten on leaving, so that the same item can be opened again.
  useFocusEffect(useCallback(() => () => navigation.setParams({ item: undefined }), [navigation]));

  const rows = useMemo(
    () => gradeRowsOf(assessments.data?.items ?? [], courses.data?.items ?? [], item),
    [assessments.data, courses.data, item]
  );
  return (
    <GradeList
      rows={rows}
      openedId={item}
      refresh={() => refreshAll(assessments, courses)}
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
