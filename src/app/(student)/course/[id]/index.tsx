import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { CourseModules } from '@/components/courses/CourseModules';
import { HiddenMaterial } from '@/components/courses/HiddenMaterial';
import { WithCourse } from '@/components/courses/WithCourse';
import { isReadable } from '@fernleaf/contract';

export default function CourseScreen(): ReactNode {
  const isFocused = useIsFocused();
  return (
    <>
      {isFocused && <StatusBar style="light" />}
      <WithCourse>
        {course =>
          isReadable(course.status) ? (
            <CourseModules course={course} />
          ) : (
            <HiddenMaterial course={course} />
          )
        }
      </WithCourse>
    </>
  );
}
