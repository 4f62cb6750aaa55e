import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { sql } from 'kysely';
import { afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';

import { DEV_KEYS } from '../../dev/keys';
import { createProductionSite } from '../../dev/production-site';
import { beginSignIn } from '../../server/src/auth/sign-ins';
import { createClient } from '../support/client';
import { startFaultProxy } from '../support/fault-proxy';
import { listenAs } from '../support/socket';
import { createStaff } from '../support/staff';

let site;

beforeEach(async () => {
  site = await createProductionSite();
});
afterEach(() => site.stop());

async function newStudent(server) {
  const student = await createStaff(server.url).addStudent();
  const { accessToken } = await beginSignIn(site.db, student.id);
  return { ...student, accessToken, ...createClient(server.url, accessToken) };
}

test('several servers start at once on an empty database', async () => {
  const servers = await Promise.all([1, 2, 3, 4].map(() => site.startServer()));
  const { accessToken } = await newStudent(servers[0]);
  for (const { url } of servers)
    expect((await createClient(url, accessToken).get('/me')).status).toBe(200);
});

test('the production build prepares and reads an HTML booklet', async () => {
  const server = await site.startServer();
  const [staff, student] = [createStaff(server.url), await newStudent(server)];
  const { id } = await staff.publish(await staff.addCourse(student), {
    files: { html: '<h1>Lungs</h1><p>We breathe.</p>' },
  });
  await expect
    .poll(() => student.items(`/booklets/${id}/text/html`))
    .toMatchObject([{ section: 'Lungs' }]);
});

test('SIGTERM closes sockets and finishes open requests', async () => {
  const server = await site.startServer();
  const student = await newStudent(server);
  const socket = await listenAs(student, server.url);
  const exit = once(server.child, 'exit');
  let openRequest;

  await site.db.transaction().execute(async trx => {
    await sql`lock table faq`.execute(trx);
    openRequest = student.get('/faq');
    const waiting = sql`select 1 from pg_locks where relation = 'faq'::regclass and not granted`;
    await expect.poll(async () => (await waiting.execute(trx)).rows).toHaveLength(1);
    server.child.kill('SIGTERM');
    await socket.closeCode;
  });

  expect([(await openRequest).status, await exit]).toEqual([200, [0, null]]);
});

test('a server killed while mail, grades and pushes flow loses and doubles nothing', async () => {
  // The doomed server's relay never answers, so that it dies with pushes in its hands.
  const silentRelay = await startFaultProxy();
  onTestFinished(silentRelay.stop);
  silentRelay.fail(/./, 'silence');
  let server = await site.startServer({ PUSH_RELAY_URL: silentRelay.url });

  const student = await newStudent(server);
  const course = await createStaff(server.url).addCourse(student);
  const thread = await createStaff(server.url).writeTo(student, { bodies: [] });
  await student.post('/me/push-tokens', { token: 'phone', platform: 'ios' });
  const ids = Array.from({ length: 200 }, () => randomUUID());
  const grade = {
    studentId: student.id,
    courseId: course.id,
    title: 'Essay',
    status: 'graded',
    grade: 2,
  };

  async function flow(token, call) {
    for (const id of ids) {
      await expect
        .poll(async () => (await call(createClient(server.url, token), id)).status)
        .toBe(200);
    }
  }
  const flowing = Promise.all([
    flow(student.accessToken, (client, id) =>
      client.post(`/threads/${thread.id}/messages`, { id, body: 'Hello' })
    ),
    flow(DEV_KEYS.BACK_OFFICE_KEY, (client, id) =>
      client.put(`/back-office/assessments/${id}`, grade)
    ),
  ]);
  await expect.poll(() => silentRelay.requests.length).toBeGreaterThan(3);
  server.child.kill('SIGKILL');
  server = await site.startServer();
  await flowing;

  const messages = await site.db.selectFrom('messages').select('id').orderBy('position').execute();
  expect(messages.map(({ id }) => id)).toEqual(ids);
  expect(await site.db.selectFrom('assessments').select('id').execute()).toHaveLength(ids.length);
  const pushed = () => site.institution.pushes.map(push => push.data.body.id).sort();
  await expect.poll(pushed, { timeout: 180_000, interval: 1_000 }).toEqual([...ids].sort());
});
