import { isDeepStrictEqual } from 'node:util';

import type { NewsItem } from '@fernleaf/contract';

import type { Context } from '../context';
import type { Database } from '../database/connection';
import { NOW, takeTurn } from '../database/expressions';
import { saveRecord } from '../database/records';
import { enqueue, type Jobs } from '../jobs/queue';
import { announceToEveryone } from '../live/notices';
import { pushToEveryone } from '../push/queueing';

import { NEWS_ITEM } from './queries';

export function saveNews(db: Database, item: NewsItem): Promise<void> {
  return db.transaction().execute(async trx => {
    await takeTurn(trx, 'news', item.id);
    const before = await trx
      .selectFrom('news')
      .select(NEWS_ITEM)
      .where('id', '=', item.id)
      .executeTakeFirst();
    if (isDeepStrictEqual(before, item)) return;

    const when = { runAt: new Date(item.publishedAt), key: `news ${item.id}` };
    // An item that is moved to a later time is pushed anew when that time comes.
    await saveRecord(trx, 'news', when.runAt > new Date() ? { ...item, announcedAt: null } : item);
    await enqueue(trx, 'announceNews', { newsId: item.id }, when);
  });
}

/** Runs when an item is due. Open apps hear of every edit; the push goes out once. */
export function announceNews({ db }: Context, { newsId }: Jobs['announceNews']): Promise<void> {
  return db.transaction().execute(async trx => {
    const item = await trx
      .selectFrom('news')
      .select('announcedAt')
      .where('id', '=', newsId)
      .where('publishedAt', '<=', NOW)
      .forUpdate()
      .executeTakeFirst();
    if (!item) return;

    if (!item.announcedAt) await pushToEveryone(trx, { kind: 'news', id: newsId });
    await trx.updateTable('news').set({ announcedAt: NOW }).where('id', '=', newsId).execute();
    await announceToEveryone(trx, { type: 'news.published', newsId });
  });
}
