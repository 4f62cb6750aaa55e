import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table students (
      id text primary key,
      "authId" text not null unique,
      "displayName" text not null,
      "studentNumber" text not null,
      "notifyMail" boolean not null default true,
      "notifyGrades" boolean not null default true,
      "notifyNews" boolean not null default true,
      "quietHours" jsonb,
      "unreadMail" integer not null default 0,
      "lastEventAt" timestamptz,
      "createdAt" timestamptz not null default now()
    );

    create table "signIns" (
      id uuid primary key default gen_random_uuid(),
      "studentId" text not null references students on delete cascade,
      "usedGeneration" integer not null default 0,
      "expiresAt" timestamptz not null
    );
    create index on "signIns" ("studentId");

    create table "refreshTokens" (
      hash text primary key,
      "signInId" uuid not null references "signIns" on delete cascade,
      generation integer not null,
      "expiresAt" timestamptz not null
    );
    create index on "refreshTokens" ("signInId");

    create table "accessTokens" (
      hash text primary key,
      "signInId" uuid not null references "signIns" on delete cascade,
      "studentId" text not null,
      "expiresAt" timestamptz not null
    );
    create index on "accessTokens" ("signInId");

    create table tickets (
      hash text primary key,
      "signInId" uuid not null references "signIns" on delete cascade,
      "studentId" text not null,
      "expiresAt" timestamptz not null
    );
    create index on tickets ("signInId");

    create table "pushTokens" (
      token text primary key,
      "signInId" uuid not null references "signIns" on delete cascade,
      platform text not null,
      language text not null,
      "registeredAt" timestamptz not null
    );
    create index on "pushTokens" ("signInId");
  `.execute(db);
}
