import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, EmptyState, Notice, PageList, SearchField, Text } from '@/components/ui';
import { useSearch } from '@/hooks/useSearch';
import type { InstalledCopy } from '@/store/library.store';
import { type Hit, MAX_HITS } from '@/store/search.store';

import { HitCard } from './HitCard';

interface Props {
  label: string;
  copies: InstalledCopy[];
  onPick(hit: Hit): void;
  /** Further results, shown above those from the booklets' text. */
  titleResultsFor?(query: string): ReactNode[];
}

export function SearchPanel({ label, copies, onPick, titleResultsFor }: Props): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const { query, hits, hasFailed, bookletsWithoutText } = useSearch(typed.trim(), copies);
  const titleResults = (query && titleResultsFor?.(query)) || [];
  const emptyState = query ? ('none' as const) : ('prompt' as const);

  return (
    <PageList
      data={hits}
      renderItem={({ item }) => <HitCard hit={item} query={query} onPress={() => onPick(item)} />}
      ListHeaderComponent={
        <Column gap="md">
          <SearchField autoFocus label={label} value={typed} onChange={setTyped} />
          {hasFailed && <Notice tone="danger" text={t('search.failed')} />}
          {bookletsWithoutText > 0 && (
            <Notice text={t('search.withoutText', { count: bookletsWithoutText })} />
          )}
          {titleResults}
        </Column>
      }
      ListEmptyComponent={
        titleResults.length > 0 ? undefined : (
          <EmptyState
            icon="search"
            title={t(`search.${emptyState}`)}
            line={t(`search.${emptyState}Line`)}
          />
        )
      }
      ListFooterComponent={
        hits.length < MAX_HITS ? undefined : (
          <Text variant="detail" color="textSoft" centered>
            {t('search.more', { limit: MAX_HITS })}
          </Text>
        )
      }
    />
  );
}
