import type { NewsItem, Page } from '@fernleaf/contract';
import { type SelectQueryBuilder, sql } from 'kysely';

import { compileOnce } from '../database/compile-once';
import type { Database } from '../database/connection';
import { NOW } from '../database/expressions';
import type { Tables } from '../database/tables';
import { readTimeCursor, toPage } from '../http/paging';
import { notFound } from '../http/refusals';

const PAGE_SIZE = 20;

export const NEWS_ITEM = ['id', 'title', 'teaserText', 'bodyMarkdown', 'publishedAt'] as const;

function selectPublished(db: Database): SelectQueryBuilder<Tables, 'news', NewsItem> {
  return db.selectFrom('news').select(NEWS_ITEM).where('publishedAt', '<=', NOW);
}

const selectPage = compileOnce<[string, string], NewsItem>((db, time, id) =>
  selectPublished(db)
    .where(sql<boolean>`("publishedAt", id) < (${time}, ${id})`)
    .orderBy('publishedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(sql.lit(PAGE_SIZE + 1))
);

export async function listNews(db: Database, cursor?: string): Promise<Page<NewsItem>> {
  const rows = await selectPage(db, ...readTimeCursor(cursor));
  return toPage(rows, PAGE_SIZE, ({ publishedAt, id }) => [publishedAt, id]);
}

export function getNewsItem(db: Database, id: string): Promise<NewsItem> {
  return selectPublished(db)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('news item'));
}
