import { faq, news, newsItem } from '@/services/editorial.service';
import type { FaqEntry, List, NewsItem, Page } from '@fernleaf/contract';

import { type PagedReading, usePagedResource } from './usePagedResource';
import { type Reading, useCached, useResource } from './useResource';

export function useNews(): PagedReading<Page<NewsItem>> {
  return usePagedResource(news, 'newest-first');
}

/** Falls back on the list's copy, so that an item that was never opened reads offline too. */
export function useNewsItem(id: string): Reading<NewsItem> {
  const reading = useResource(newsItem(id));
  const listed = useCached(news)?.items.find(item => item.id === id);
  return reading.failure === 'gone' ? reading : { ...reading, data: listed ?? reading.data };
}

export function useFaq(): Reading<List<FaqEntry>> {
  return useResource(faq);
}
