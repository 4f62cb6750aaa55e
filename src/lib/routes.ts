import { type Href, router } from 'expo-router';

import type { BookletFormat, Counterpart, Place } from '@fernleaf/contract';

export type ReaderParams = { id: string; format: BookletFormat; place?: string };
export type ComposeParams = { to?: Counterpart; courseId?: string; question?: string };

/** The routes that take parameters. */
export const routes = {
  course: (id: string): Href => ({ pathname: '/course/[id]', params: { id } }),
  assistant: (id: string): Href => ({ pathname: '/course/[id]/assistant', params: { id } }),
  notes: (id: string): Href => ({ pathname: '/course/[id]/notes', params: { id } }),
  targetGrade: (id: string): Href => ({ pathname: '/course/[id]/target', params: { id } }),
  grade: (item: string): Href => ({ pathname: '/grades', params: { item } }),
  thread: (id: string): Href => ({ pathname: '/thread/[id]', params: { id } }),
  newsItem: (id: string): Href => ({ pathname: '/news/[id]', params: { id } }),
  compose: (params: ComposeParams): Href => ({ pathname: '/compose', params }),
  reader: (id: string, format: BookletFormat): Href => ({
    pathname: '/reader/[id]',
    params: { id, format },
  }),
  readerAt: (id: string, place: Place): Href => ({
    pathname: '/reader/[id]',
    params: { id, format: place.format, place: JSON.stringify(place) },
  }),
};

/** A screen that a link opened may have nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
