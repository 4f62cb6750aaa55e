import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FaqCard } from '@/components/faq/FaqCard';
import { Button, EmptyState, PageList, Placeholder, SearchField, Section } from '@/components/ui';
import { useFaq } from '@/hooks/useEditorial';
import { groupedBy } from '@/lib/collections';
import { routes } from '@/lib/routes';
import { matchesQuery } from '@/lib/search-terms';

export default function FaqScreen(): ReactNode {
  const { t } = useTranslation();
  const faq = useFaq();
  const [query, setQuery] = useState('');
  const matching = faq.data?.items.filter(({ question }) => matchesQuery(question, query)) ?? [];
  const entries = [...groupedBy(matching, ({ category }) => category).values()].flat();

  return (
    <PageList
      data={entries}
      refresh={faq.refresh}
      ListHeaderComponent={
        <SearchField label={t('faq.search')} value={query} onChange={setQuery} />
      }
      renderItem={({ item, index }) => (
        <>
          {item.category !== entries[index - 1]?.category && <Section title={item.category} />}
          <FaqCard entry={item} />
        </>
      )}
      ListEmptyComponent={
        faq.data ? (
          <EmptyState
            icon="help-circle"
            title={t(query ? 'faq.noMatch' : 'faq.empty')}
            line={t('faq.emptyLine')}
          />
        ) : (
          <Placeholder {...faq} />
        )
      }
      ListFooterComponent={
        <Button
          tone="primary"
          icon="chatbubble-ellipses"
          label={t('faq.help')}
          onPress={() => router.navigate(routes.compose({ to: 'tech_support' }))}
        />
      }
    />
  );
}
