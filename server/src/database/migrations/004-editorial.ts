import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table news (
      id text primary key,
      title text not null,
      "teaserText" text not null,
      "bodyMarkdown" text not null,
      "publishedAt" timestamptz(3) not null,
      "announcedAt" timestamptz
    );
    create index on news ("publishedAt", id);

    create table faq (
      id text primary key,
      category text not null,
      question text not null,
      answer text not null,
      "order" integer not null
    );
  `.execute(db);
}
