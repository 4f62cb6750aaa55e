import { SOCKET_UNAUTHORIZED } from '@fernleaf/contract';
import { sql } from 'kysely';
import { beforeEach, expect, onTestFinished, test } from 'vitest';

import { QUICK_TIMING } from '../../../../test/support/campus';
import { sharedCampus } from '../../../../test/support/shared-campus';
import { listenAs, openSocket } from '../../../../test/support/socket';

const campus = sharedCampus();
let student, course;

beforeEach(async () => {
  student = await campus.newStudent();
  course = await campus.staff.addCourse(student);
});

async function addImpatientServer(timing) {
  const server = await campus.addServer({}, { timing: { ...QUICK_TIMING, ...timing } });
  onTestFinished(() => server.app.close());
  return server;
}

function cutListenConnections() {
  return sql`
    select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where application_name = 'fernleaf live' and datname = current_database()
  `.execute(campus.db);
}

test('a grade entered on one server reaches a socket on another', async () => {
  const other = await campus.addServer();
  const socket = await listenAs(student, other.url);
  const { id } = await campus.staff.assess(student, course);
  await expect
    .poll(() => socket.events)
    .toEqual([{ type: 'grade.changed', assessmentId: id, courseId: course.id }]);
  await other.app.close();
});

test("a student does not hear of another's grade", async () => {
  const socket = await listenAs(student, campus.url);
  await campus.staff.assess(await campus.staff.addStudent(), course);
  await campus.staff.writeTo(student);
  await expect.poll(() => socket.events).toMatchObject([{ type: 'mail.received' }]);
});

test('news reaches every socket', async () => {
  const socket = await listenAs(student, campus.url);
  const { id } = await campus.staff.postNews();
  await expect.poll(() => socket.events).toEqual([{ type: 'news.published', newsId: id }]);
});

test('a heartbeat is answered', async () => {
  const socket = await listenAs(student, campus.url);
  socket.send('{"type":"ping"}');
  await expect.poll(() => socket.events).toEqual([{ type: 'pong' }]);
});

test('a wrong token closes the socket', async () => {
  const socket = await openSocket(campus.url);
  socket.send('{"type":"auth","token":"wrong"}');
  expect(await socket.closeCode).toBe(SOCKET_UNAUTHORIZED);
});

test('a socket that sends no token is closed', async () => {
  const { url } = await addImpatientServer({ socketAuthDeadline: 100 });
  expect(await (await openSocket(url)).closeCode).toBe(SOCKET_UNAUTHORIZED);
});

test('a socket that has gone silent is dropped', async () => {
  const { url } = await addImpatientServer({ socketPingInterval: 100 });
  const socket = await openSocket(url, { autoPong: false });
  expect(await socket.closeCode).toBe(1006);
});

test.each(['{broken', 'null', 'x'.repeat(10_000)])(
  'a broken message closes that socket only (%#)',
  async message => {
    const [broken, sound] = [
      await listenAs(student, campus.url),
      await listenAs(student, campus.url),
    ];
    broken.send(message);
    await broken.closeCode;
    await campus.staff.assess(student, course);
    await expect.poll(() => sound.events).toHaveLength(1);
  }
);

test('a socket closes when its sign-in ends', async () => {
  const socket = await listenAs(student, campus.url);
  await student.post('/auth/logout', { refreshToken: student.refreshToken });
  expect(await socket.closeCode).toBe(SOCKET_UNAUTHORIZED);
});

test('a server that lost its LISTEN connection catches up only those who may have missed something', async () => {
  const missed = await listenAs(student, campus.url);
  const unaffected = await listenAs(await campus.newStudent(), campus.url);
  await campus.staff.assess(student, course);
  await cutListenConnections();
  await expect.poll(() => missed.events).toContainEqual({ type: 'resync' });
  expect(unaffected.events).not.toContainEqual({ type: 'resync' });
});
