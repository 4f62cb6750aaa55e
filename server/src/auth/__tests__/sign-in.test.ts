import { expect, test } from 'vitest';

import { createClient } from '../../../../test/support/client';
import { sharedCampus } from '../../../../test/support/shared-campus';
import { authorize } from '../../../../test/support/sign-in';

const campus = sharedCampus();

async function grantFor({ authId }) {
  const config = await campus.anyone.get('/auth/config');
  return (await authorize(config.body, authId)).grant;
}

const refresh = ({ refreshToken }) => campus.anyone.post('/auth/refresh', { refreshToken });
const me = ({ accessToken }) => createClient(campus.url, accessToken).get('/me');

test("a registered student's code becomes tokens for that student", async () => {
  const student = await campus.staff.addStudent();
  const tokens = await campus.anyone.post('/auth/token', await grantFor(student));
  expect((await me(tokens.body)).body.id).toBe(student.id);
});

test('an account that is not a student is refused with that reason', async () => {
  const reply = await campus.anyone.post('/auth/token', await grantFor({ authId: 'visitor' }));
  expect(reply).toMatchObject({ status: 403, body: { code: 'not-a-student' } });
});

test.each(['code', 'codeVerifier', 'nonce'])('a wrong %s is refused', async field => {
  const grant = await grantFor(await campus.staff.addStudent());
  const reply = await campus.anyone.post('/auth/token', { ...grant, [field]: 'x'.repeat(43) });
  expect(reply.status).toBe(401);
});

test("a redirect other than the app's is refused by name", async () => {
  const grant = await grantFor(await campus.staff.addStudent());
  const reply = await campus.anyone.post('/auth/token', { ...grant, redirectUri: 'other://auth' });
  expect(reply.body.message).toMatch(/^redirectUri/);
});

test('a refresh whose reply was lost can be repeated', async () => {
  const student = await campus.newStudent();
  await refresh(student);
  const repeated = await refresh(student);
  expect((await refresh(repeated.body)).status).toBe(200);
});

test('either reply to two simultaneous refreshes keeps the student signed in', async () => {
  const student = await campus.newStudent();
  const [one, other] = await Promise.all([refresh(student), refresh(student)]);
  expect([(await refresh(one.body)).status, (await refresh(other.body)).status]).toEqual([
    200, 200,
  ]);
});

test('a refresh token used after its successor ends the sign-in', async () => {
  const student = await campus.newStudent();
  const newest = await refresh((await refresh(student)).body);
  await refresh(student);
  expect((await me(newest.body)).status).toBe(401);
});

test('an expired refresh token is refused', async () => {
  const student = await campus.newStudent();
  await campus.db.updateTable('refreshTokens').set({ expiresAt: '2020-01-01' }).execute();
  expect((await refresh(student)).status).toBe(401);
});

test('signing out refuses the refresh token from then on', async () => {
  const student = await campus.newStudent();
  await campus.anyone.post('/auth/logout', { refreshToken: student.refreshToken });
  expect((await refresh(student)).status).toBe(401);
});

test("signing out leaves the student's other devices signed in", async () => {
  const phone = await campus.newStudent();
  const tablet = await campus.signIn(phone);
  await campus.anyone.post('/auth/logout', { refreshToken: phone.refreshToken });
  expect((await me(tablet)).status).toBe(200);
});

test('refresh tokens are stored hashed', async () => {
  const { refreshToken } = await campus.newStudent();
  const rows = await campus.db.selectFrom('refreshTokens').selectAll().execute();
  expect(JSON.stringify(rows)).not.toContain(refreshToken);
});
