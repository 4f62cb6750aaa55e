import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactNode } from 'react';

import { Gone, Page, Placeholder } from '@/components/ui';
import { useCourses } from '@/hooks/useCourses';
import type { Course } from '@fernleaf/contract';

/** Finds the course that the route names, or says why there is none. */
export function WithCourse({ children }: { children(course: Course): ReactNode }): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const courses = useCourses();
  const course = courses.data?.items.find(item => item.id === id);
  if (course) return <Fragment key={id}>{children(course)}</Fragment>;
  return <Page>{courses.data ? <Gone /> : <Placeholder {...courses} />}</Page>;
}
