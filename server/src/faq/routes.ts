import { FaqEntry, FaqInput, IdParams, listOf } from '@fernleaf/contract/schemas';

import type { Context } from '../context';
import { deleteRecord, saveRecord } from '../database/records';
import type { App } from '../http/app';
import { NO_CONTENT } from '../http/openapi';

export function faqRoutes(app: App, { db }: Context): void {
  app.get(
    '/faq',
    { schema: { summary: 'All FAQ entries', response: { 200: listOf(FaqEntry) } } },
    async () => ({
      items: await db.selectFrom('faq').selectAll().orderBy('order').orderBy('id').execute(),
    })
  );

  app.put(
    '/back-office/faq/:id',
    {
      schema: {
        summary: 'Save an FAQ entry',
        params: IdParams,
        body: FaqInput,
        response: NO_CONTENT,
      },
    },
    async ({ params, body }, reply) => {
      await saveRecord(db, 'faq', { ...params, ...body });
      reply.code(204);
    }
  );

  app.delete(
    '/back-office/faq/:id',
    { schema: { summary: 'Delete an FAQ entry', params: IdParams, response: NO_CONTENT } },
    async ({ params }, reply) => {
      await deleteRecord(db, 'faq', params.id);
      reply.code(204);
    }
  );
}
