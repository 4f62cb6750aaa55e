import { CursorQuery, IdParams, NewsInput, NewsItem, pageOf } from '@fernleaf/contract/schemas';

import type { Context } from '../context';
import { sharedPerTick } from '../database/per-tick';
import { deleteRecord } from '../database/records';
import type { App } from '../http/app';
import { NO_CONTENT } from '../http/openapi';

import { saveNews } from './publishing';
import { getNewsItem, listNews } from './queries';

export function newsRoutes(app: App, { db }: Context): void {
  // Everyone gets the same first page, so one read serves all who ask together.
  const readNewest = sharedPerTick(async studentIds => {
    const page = await listNews(db);
    return studentIds.map(() => page);
  });

  app.get(
    '/news',
    {
      schema: {
        summary: 'News, newest first',
        querystring: CursorQuery,
        response: { 200: pageOf(NewsItem) },
      },
    },
    ({ query, signIn }) =>
      query.cursor ? listNews(db, query.cursor) : readNewest(signIn.studentId)
  );

  app.get(
    '/news/:id',
    { schema: { summary: 'One news item', params: IdParams, response: { 200: NewsItem } } },
    ({ params }) => getNewsItem(db, params.id)
  );

  app.put(
    '/back-office/news/:id',
    {
      schema: { summary: 'Publish news', params: IdParams, body: NewsInput, response: NO_CONTENT },
    },
    async ({ params, body }, reply) => {
      await saveNews(db, { ...params, ...body });
      reply.code(204);
    }
  );

  app.delete(
    '/back-office/news/:id',
    { schema: { summary: 'Delete a news item', params: IdParams, response: NO_CONTENT } },
    async ({ params }, reply) => {
      await deleteRecord(db, 'news', params.id);
      reply.code(204);
    }
  );
}
