import type { Database } from '@/device/databases';
import { foldText, type Passage } from '@fernleaf/contract';

const SCHEMA = `
  pragma auto_vacuum = full;
  pragma journal_mode = wal;
  pragma synchronous = normal;
  create table if not exists copies (key text primary key, sha256 text not null, passageCount integer not null);
  create table if not exists passages (id integer primary key, key text not null, passage text not null);
  create index if not exists passages_by_key on passages (key);
  create virtual table if not exists words using fts5(
    folded, content = '', contentless_delete = 1, prefix = '2 3'
  );
`;

/** Small enough that preparing a batch never holds up a frame for long. */
const PASSAGES_PER_BATCH = 50;

/** Ranking every match of a very common word would be slow, and no more useful. */
const MAX_RANKED = 2_000;

export interface IndexedCopy {
  key: string;
  sha256: string;
  passageCount: number;
}

export interface SearchIndex {
  list(): Promise<IndexedCopy[]>;
  add(key: string, sha256: string, passages: Passage[]): Promise<void>;
  keepOnly(keys: string[]): Promise<void>;
  find(
    terms: string[],
    keys: string[],
    limit: number
  ): Promise<{ key: string; passage: Passage }[]>;
}

export async function openSearchIndex(db: Database): Promise<SearchIndex> {
  await db.exec(SCHEMA);

  async function addBatch(key: string, batch: Passage[]): Promise<void> {
    const [last] = await db.all<{ id: number | null }>('select max(id) as id from passages', []);
    const firstId = (last?.id ?? 0) + 1;
    const folded = batch.map(({ section, text }) => foldText(`${section} ${text}`));
    await db.run('insert into passages select ? + key, ?, value from json_each(?)', [
      firstId,
      key,
      JSON.stringify(batch),
    ]);
    await db.run(
      'insert into words (rowid, folded) select cast(? + key as integer), value from json_each(?)',
      [firstId, JSON.stringify(folded)]
    );
  }

  return {
    list: () => db.all('select * from copies', []),

    /** The copy is listed last, so one that was cut short counts as missing and is done again. */
    async add(key, sha256, passages) {
      for (let start = 0; start < passages.length; start += PASSAGES_PER_BATCH) {
        await addBatch(key, passages.slice(start, start + PASSAGES_PER_BATCH));
      }
      await db.run('insert into copies values (?, ?, ?)', [key, sha256, passages.length]);
    },

    async keepOnly(keys) {
      const unwanted = 'key not in (select value from json_each(?))';
      const values = [JSON.stringify(keys)];
      await db.run(`delete from copies where ${unwanted}`, values);
      await db.run(
        `delete from words where rowid in (select id from passages where ${unwanted})`,
        values
      );
      await db.run(`delete from passages where ${unwanted}`, values);
    },

    async find(terms, keys, limit) {
      // Terms hold only letters and digits, so quoting makes them plain words to FTS5.
      const match = terms.map(term => (term.length > 1 ? `"${term}"*` : `"${term}"`)).join(' ');
      const rows = await db.all<{ key: string; passage: string }>(
        `with matches as (
           select rowid as id, rank from words
           where words match ?
             and +rowid in (select id from passages where key in (select value from json_each(?)))
           limit ${MAX_RANKED}
         )
         select key, passage from (select * from matches order by rank limit ?)
         join passages using (id) order by rank`,
        [match, JSON.stringify(keys), limit]
      );
      return rows.map(({ key, passage }) => ({ key, passage: JSON.parse(passage) }));
    },
  };
}
