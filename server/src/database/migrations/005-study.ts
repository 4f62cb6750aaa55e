import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table questions (
      "studentId" text not null references students on delete cascade,
      "courseId" text not null references courses,
      id uuid not null,
      position bigint generated always as identity,
      day date not null,
      text text not null,
      answer text not null,
      sources jsonb not null,
      "createdAt" timestamptz not null default now(),
      primary key ("studentId", "courseId", id)
    );
    create index on questions ("studentId", "courseId", position);
    create index on questions ("studentId", "courseId", day);

    create table positions (
      "studentId" text not null references students on delete cascade,
      "bookletId" text not null references booklets,
      format text not null,
      "courseId" text not null references courses,
      place jsonb not null,
      progress double precision not null,
      section text,
      "deviceId" uuid not null,
      "updatedAt" timestamptz not null,
      primary key ("studentId", "bookletId", format)
    );

    create table notes (
      "studentId" text not null references students on delete cascade,
      id uuid not null,
      "courseId" text not null references courses,
      "bookletId" text not null references booklets,
      "bookletTitle" text not null,
      "bookletVersion" integer not null,
      place jsonb not null,
      progress double precision not null,
      section text,
      text text,
      revision uuid not null,
      "pastRevisions" uuid[] not null default '{}',
      "updatedAt" timestamptz not null,
      primary key ("studentId", id)
    );
    create index on notes ("studentId", "courseId");
  `.execute(db);
}
