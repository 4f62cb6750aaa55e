import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';

import { createClient } from '../../../../test/support/client';
import { sharedCampus } from '../../../../test/support/shared-campus';

const campus = sharedCampus();
let student, ticket;

beforeEach(async () => {
  student = await campus.newStudent();
  ticket = new URL((await student.post('/auth/web-link')).body.url).searchParams.get('ticket');
});

const redeem = () =>
  createClient(campus.url, campus.settings.WEB_CAMPUS_KEY).post('/web-campus/redeem', { ticket });

test('a ticket tells the web campus who is coming', async () => {
  expect((await redeem()).body).toEqual({ authId: student.authId, studentNumber: '4711' });
});

test('of simultaneous attempts to redeem a ticket, one succeeds', async () => {
  const replies = await Promise.all([redeem(), redeem(), redeem()]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 404, 404]);
});

test('a ticket is void after 60 seconds', async () => {
  await sql`update tickets set "expiresAt" = "expiresAt" - interval '60 seconds'`.execute(
    campus.db
  );
  expect((await redeem()).status).toBe(404);
});

test('a ticket is void after sign-out', async () => {
  await student.post('/auth/logout', { refreshToken: student.refreshToken });
  expect((await redeem()).status).toBe(404);
});
