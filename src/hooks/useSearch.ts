import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { keyOf, preferring } from '@/lib/booklets';
import { groupedBy } from '@/lib/collections';
import { termsOf } from '@/lib/search-terms';
import type { InstalledCopy } from '@/store/library.store';
import type { Hit } from '@/store/search.store';

import { usePreference } from './usePreference';
import { useStudentScope } from './useStudentScope';

export interface SearchResults {
  /** What `hits` were found for. It trails the typed query for as long as the index takes. */
  query: string;
  hits: Hit[];
  hasFailed: boolean;
  bookletsWithoutText: number;
}

/** Searches each booklet among the copies once, however many formats of it there are. */
export function useSearch(query: string, copies: InstalledCopy[]): SearchResults {
  const { search } = useStudentScope();
  const [format] = usePreference('format');
  const indexed = useStore(search.store, state => state.indexed);
  const [found, setFound] = useState({ query: '', hits: [] as Hit[], hasFailed: false });

  const { searched, bookletsWithoutText } = useMemo(() => {
    const withText = new Set(indexed.filter(copy => copy.passageCount > 0).map(copy => copy.key));
    const booklets = [...groupedBy(copies, copy => copy.bookletId).values()];
    const chosen = booklets.flatMap(
      formats =>
        preferring(
          format,
          formats.filter(copy => withText.has(keyOf(copy)))
        ) ?? []
    );
    return { searched: chosen, bookletsWithoutText: booklets.length - chosen.length };
  }, [copies, format, indexed]);

  useEffect(() => {
    let isLatest = true;
    search.find(termsOf(query), searched).then(
      hits => isLatest && setFound({ query, hits, hasFailed: false }),
      () => isLatest && setFound({ query, hits: [], hasFailed: true })
    );
    return () => {
      isLatest = false;
    };
  }, [search, query, searched]);

  return { ...found, bookletsWithoutText };
}
