import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Result } from '@/components/grades/Result';
import { Card, ListRow } from '@/components/ui';
import { useCourse } from '@/hooks/useCourses';
import { useIsUnseen } from '@/hooks/useGrades';
import { routes } from '@/lib/routes';
import type { Assessment } from '@fernleaf/contract';

export function LatestGradeCard({ assessment }: { assessment: Assessment }): ReactNode {
  const course = useCourse(assessment.courseId);
  const isUnseen = useIsUnseen();
  return (
    <Card onPress={() => router.navigate(routes.grade(assessment.id))}>
      <ListRow
        icon="ribbon"
        title={assessment.title}
        detail={course?.title}
        end={<Result assessment={assessment} isNew={isUnseen(assessment)} />}
      />
    </Card>
  );
}
