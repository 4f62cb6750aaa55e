import { CursorQuery, IdParams, NewsInput, NewsItem, pageOf } from '@fernleaf/contract/schemas';

import type { Context } from '../context';
import { saveNews } from './publishing';
import { getNewsItem, listNews } from './queries';
import { deleteRecord } from '../database/records';
import type { App } from '../http/app';
import { NO_CONTENT } from '../http/openapi';

export function newsRoutes(app: App, { db }: Context): void {
  app.get(
    '/news',
    {
      schema: {
        summary: 'News, newest first',
        querystring: CursorQuery,
        response: { 200: pageOf(NewsItem) },
      },
    },
    ({ query }) => listNews(db, query.cursor)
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
