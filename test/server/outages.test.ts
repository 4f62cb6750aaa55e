import { randomUUID } from 'node:crypto';
import { mkdtemp } from 'node:fs/promises';

import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';

import { QUICK_TIMING } from '../support/campus';
import { createClient } from '../support/client';
import { PNG } from '../support/files';
import { jobsDone, sharedCampus } from '../support/shared-campus';

vi.mock('node:fs/promises', { spy: true });

const fileStore = {
  put: vi.fn(async () => {}),
  remove: vi.fn(async () => {}),
  read: () => Promise.reject(new Error('The store is down')),
};
const timing = { ...QUICK_TIMING, jobRescueInterval: 300, quickJobDeadline: 2_000 };
const campus = sharedCampus(() => ({ parts: { fileStore, timing } }));

function cutDatabaseConnections() {
  return sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid() and backend_type = 'client backend'
  `.execute(campus.db);
}

/** Repeats a call as the app and the back office do. A 401 or 500 is never the right answer. */
async function untilAcknowledged(call) {
  for (;;) {
    const { status } = await call();
    if (status < 300) return;
    expect(status).toBe(503);
  }
}

test('cut database connections lose and double no mail, grade or push', async () => {
  // graphile-worker prints a trace for each worker that the cut ends.
  vi.spyOn(console, 'trace').mockReturnValue();
  const student = await campus.newStudent();
  const course = await campus.staff.addCourse(student);
  const thread = await campus.staff.writeTo(student, { bodies: [] });
  await student.post('/me/push-tokens', { token: 'phone', platform: 'ios' });
  const ids = Array.from({ length: 20 }, () => randomUUID());
  const grade = {
    studentId: student.id,
    courseId: course.id,
    title: 'Essay',
    status: 'graded',
    grade: 2,
  };

  for (const [index, id] of ids.entries()) {
    await Promise.all([
      untilAcknowledged(() =>
        student.post(`/threads/${thread.id}/messages`, { id, body: 'Hello' })
      ),
      untilAcknowledged(() => campus.backOffice.put(`/assessments/${id}`, grade)),
      index % 5 === 2 && cutDatabaseConnections(),
    ]);
  }

  expect((await student.items(`/threads/${thread.id}/messages`)).map(({ id }) => id)).toEqual(ids);
  expect(await student.items('/assessments')).toHaveLength(ids.length);
  await expect
    .poll(() => new Set(campus.institution.pushes.map(push => push.data.body.id)))
    .toEqual(new Set(ids));
});

async function withoutSignInService() {
  const server = await campus.addServer({ OIDC_ISSUER: 'http://127.0.0.1:1/oidc' });
  onTestFinished(() => server.app.close());
  return createClient(server.url);
}

test('while the sign-in service is down, signing in says so', async () => {
  const client = await withoutSignInService();
  expect((await client.get('/auth/config')).body.message).toContain('sign-in service');
});

test('while the sign-in service is down, nobody is signed out', async () => {
  const client = await withoutSignInService();
  const { refreshToken } = await campus.newStudent();
  expect((await client.post('/auth/refresh', { refreshToken })).status).toBe(200);
});

test.each([
  ['a file store that is down', fileStore.put, 'ECONNREFUSED'],
  ['a full file store', fileStore.put, 'ENOSPC'],
  ['a full temporary folder', mkdtemp, 'ENOSPC'],
])(
  'an upload that meets %s is not acknowledged, and succeeds later',
  async (_fault, step, code) => {
    const student = await campus.newStudent();
    step.mockRejectedValueOnce(Object.assign(new Error(code), { code }));
    const first = await student.upload('/attachments', 'scan.png', PNG);
    const second = await student.upload('/attachments', 'scan.png', PNG);

    const stored = await campus.db
      .selectFrom('files')
      .select('objectKey')
      .where('uploaderId', '=', student.id)
      .execute();
    expect([first.status, stored]).toEqual([503, [{ objectKey: second.body.objectKey }]]);
  }
);

test('logs hold no token, ticket, signed URL, grade or mail text, even when things fail', async () => {
  const student = await campus.newStudent();
  const course = await campus.staff.addCourse(student);
  const thread = await campus.staff.writeTo(student);
  await jobsDone(campus);
  const booklet = await campus.staff.publish(course);
  const link = new URL((await student.post('/auth/web-link')).body.url);
  const file = new URL((await student.get(`/booklets/${booklet.id}/files/pdf`)).body.url);
  await Promise.all([fetch(link), fetch(file)]);
  // PostgreSQL's report of a failed check quotes the whole row.
  await sql`alter table messages add check (body <> 'I was ill')`.execute(campus.db);
  await sql`alter table assessments add check (grade <> 5.67)`.execute(campus.db);
  await student.post(`/threads/${thread.id}/messages`, { id: randomUUID(), body: 'I was ill' });
  await campus.staff.assess(student, course, { grade: 5.67 }).catch(() => {});

  const logs = campus.logs.join('');
  const secrets = [
    student.accessToken,
    link.searchParams.get('ticket'),
    file.searchParams.get('signature'),
    'I was ill',
    ' 5.67,',
  ];
  expect(logs).toContain('violates check constraint');
  expect(secrets.filter(secret => logs.includes(secret))).toEqual([]);
});
