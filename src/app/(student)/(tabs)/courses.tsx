import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CourseCard } from '@/components/courses/CourseCard';
import { EmptyState, PageList, Placeholder } from '@/components/ui';
import { useCourses } from '@/hooks/useCourses';
import { routes } from '@/lib/routes';

export default function CoursesScreen(): ReactNode {
  const { t } = useTranslation();
  const courses = useCourses();
  return (
    <PageList
      data={courses.data?.items}
      refresh={courses.refresh}
      renderItem={({ item }) => (
        <CourseCard course={item} onPress={() => router.navigate(routes.course(item.id))} />
      )}
      ListEmptyComponent={
        courses.data ? (
          <EmptyState icon="library" title={t('courses.empty')} />
        ) : (
          <Placeholder {...courses} />
        )
      }
    />
  );
}
