import type { FaqEntry, List, NewsItem, Page } from '@fernleaf/contract';

import { path, type Resource } from './resource';

export const news: Resource<Page<NewsItem>> = { path: '/news' };
export const faq: Resource<List<FaqEntry>> = { path: '/faq' };

export function newsItem(id: string): Resource<NewsItem> {
  return { path: path`/news/${id}`, expendable: true };
}
