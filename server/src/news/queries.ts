import type { NewsItem, Page } from '@fernleaf/contract';
import type { SelectQueryBuilder } from 'kysely';

import type { Database } from '../database/connection';
import { NOW } from '../database/expressions';
import type { Tables } from '../database/tables';
import { olderThan, toPage } from '../http/paging';
import { notFound } from '../http/refusals';

const PAGE_SIZE = 20;

export const NEWS_ITEM = ['id', 'title', 'teaserText', 'bodyMarkdown', 'publishedAt'] as const;

function selectPublished(db: Database): SelectQueryBuilder<Tables, 'news', NewsItem> {
  return db.selectFrom('news').select(NEWS_ITEM).where('publishedAt', '<=', NOW);
}

export async function listNews(db: Database, cursor: string | undefined): Promise<Page<NewsItem>> {
  const rows = await selectPublished(db)
    .where(olderThan('publishedAt', cursor))
    .orderBy('publishedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(rows, PAGE_SIZE, ({ publishedAt, id }) => [publishedAt, id]);
}

export function getNewsItem(db: Database, id: string): Promise<NewsItem> {
  return selectPublished(db)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('news item'));
}
