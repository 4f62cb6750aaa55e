import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchPanel } from '@/components/search/SearchPanel';
import { Card, ListRow } from '@/components/ui';
import { useCatalogue } from '@/hooks/useCourses';
import { useInstalledCopies } from '@/hooks/useDownloads';
import { routes } from '@/lib/routes';
import { matchesQuery } from '@/lib/search-terms';

const MAX_TITLES = 10;

export default function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const { courses, booklets, hides } = useCatalogue();
  const installed = useInstalledCopies();
  const copies = useMemo(() => installed.filter(copy => !hides(copy)), [installed, hides]);

  const titles = [
    ...courses.map(({ id, title }) => ({
      icon: 'library' as const,
      title,
      detail: t('courses.course'),
      href: routes.course(id),
    })),
    ...[...booklets.values()].map(({ booklet: { id, title }, course }) => {
      const copy = copies.find(({ bookletId }) => bookletId === id);
      const href = copy ? routes.reader(id, copy.format) : routes.course(course.id);
      return { icon: 'book' as const, title, detail: course.title, href };
    }),
  ];

  function titleResultsFor(query: string): ReactNode[] {
    return titles
      .filter(({ title }) => matchesQuery(title, query))
      .slice(0, MAX_TITLES)
      .map(({ href, ...row }, index) => (
        <Card key={index} onPress={() => router.navigate(href)}>
          <ListRow {...row} />
        </Card>
      ));
  }

  return (
    <SearchPanel
      label={t('search.field')}
      copies={copies}
      titleResultsFor={titleResultsFor}
      onPick={({ copy, place }) => router.navigate(routes.readerAt(copy.bookletId, place))}
    />
  );
}
