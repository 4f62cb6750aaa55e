import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table threads (
      id text primary key,
      "studentId" text not null references students on delete cascade,
      counterpart text not null,
      "courseId" text references courses,
      subject text not null,
      "messageCount" integer not null default 0,
      "staffCount" integer not null default 0,
      "unreadForStudent" integer not null default 0,
      "awaitingReply" boolean not null default false,
      "lastMessageId" text not null default '',
      "lastMessageAt" timestamptz(3) not null default now(),
      preview text not null default ''
    );
    create index on threads ("studentId", "lastMessageAt", id);
    create index on threads ("studentId", "lastMessageAt", id) where "staffCount" > 0;
    create index on threads ("studentId", "lastMessageAt", id) where "messageCount" > "staffCount";
    create index on threads ("lastMessageAt", id);
    create index on threads ("lastMessageAt", id) where "awaitingReply";

    create table messages (
      "threadId" text not null references threads on delete cascade,
      id text not null,
      position integer not null,
      "staffCount" integer not null,
      "fromStudent" boolean not null,
      body text not null,
      attachment text references files,
      "sentAt" timestamptz(3) not null,
      primary key ("threadId", id)
    );
    create index on messages ("threadId", position);
    create index on messages (attachment) where attachment is not null;

    create function count_unread_mail() returns trigger language plpgsql as $$
    begin
      update students
      set "unreadMail" = "unreadMail" + new."unreadForStudent" - old."unreadForStudent"
      where id = new."studentId";
      return null;
    end $$;

    create trigger count_unread_mail after update on threads
    for each row when (old."unreadForStudent" <> new."unreadForStudent")
    execute function count_unread_mail();
  `.execute(db);
}
