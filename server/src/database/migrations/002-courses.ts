import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table tutors (
      id text primary key,
      "displayName" text not null
    );

    create table courses (
      id text primary key,
      title text not null,
      "tutorId" text not null references tutors,
      "startDate" date not null,
      language text not null
    );

    create table enrolments (
      "studentId" text not null references students on delete cascade,
      "courseId" text not null references courses,
      status text not null,
      primary key ("studentId", "courseId")
    );

    create table modules (
      id text primary key,
      "courseId" text not null references courses,
      "order" integer not null,
      title text not null
    );
    create index on modules ("courseId");

    create table files (
      "objectKey" text primary key,
      "sizeBytes" integer not null,
      sha256 text not null,
      "fileName" text not null,
      "contentType" text not null,
      "uploaderId" text,
      "keepUntil" timestamptz not null
    );
    create index on files ("uploaderId");

    create table booklets (
      id text primary key,
      "moduleId" text references modules on delete set null,
      title text not null,
      version integer not null,
      fingerprint text not null
    );
    create index on booklets ("moduleId");

    create table "bookletFiles" (
      "bookletId" text not null references booklets,
      format text not null,
      "objectKey" text not null references files,
      primary key ("bookletId", format)
    );
    create index on "bookletFiles" ("objectKey");

    create table "bookletTexts" (
      sha256 text primary key,
      status text not null,
      passages json not null
    );

    create table assessments (
      id text primary key,
      "courseId" text not null references courses,
      "studentId" text not null references students on delete cascade,
      title text not null,
      "submittedAt" timestamptz,
      status text not null,
      grade double precision,
      points integer,
      "maxPoints" integer,
      comment text,
      "gradedAt" timestamptz
    );
    create index on assessments ("studentId", "courseId") include (status);
  `.execute(db);
}
