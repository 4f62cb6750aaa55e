import type { ReactNode } from 'react';

import { WithCourse } from '@/components/courses/WithCourse';
import { TargetGrade } from '@/components/grades/TargetGrade';

export default function TargetGradeScreen(): ReactNode {
  return <WithCourse>{course => <TargetGrade course={course} />}</WithCourse>;
}
