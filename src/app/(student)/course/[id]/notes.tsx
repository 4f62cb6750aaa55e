import type { ReactNode } from 'react';

import { WithCourse } from '@/components/courses/WithCourse';
import { CourseNotes } from '@/components/notes/CourseNotes';

export default function NotesScreen(): ReactNode {
  return <WithCourse>{course => <CourseNotes course={course} />}</WithCourse>;
}
