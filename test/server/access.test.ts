import { beforeAll, expect, test } from 'vitest';

import { DEV_KEYS } from '../../dev/keys';
import { hashToken } from '../../server/src/auth/secrets';
import { createClient } from '../support/client';
import { sharedCampus } from '../support/shared-campus';

import { createExamples, pathOf } from './examples';

const campus = sharedCampus();
let examples;

beforeAll(async () => {
  examples = await createExamples(campus);
});

/** Every other route that the server registers, now or later, has to refuse strangers. */
const OPEN = [
  '/health',
  '/openapi.json',
  '/auth/config',
  '/auth/token',
  '/auth/refresh',
  '/auth/logout',
  '/files/:objectKey',
  '/live',
];

const SHARED = ['/news/:id'];

const isForStaff = url => url.startsWith('/back-office/');
const isForWebCampus = url => url.startsWith('/web-campus/');
const isForStudents = url => !isForStaff(url) && !isForWebCampus(url);

async function expiredToken() {
  const { accessToken } = await campus.signIn(examples.student);
  await campus.db
    .updateTable('accessTokens')
    .set({ expiresAt: '2020-01-01' })
    .where('hash', '=', hashToken(accessToken))
    .execute();
  return accessToken;
}

async function signedOutToken() {
  const { accessToken, refreshToken } = await campus.signIn(examples.student);
  await createClient(campus.url, accessToken).get('/me');
  await campus.anyone.post('/auth/logout', { refreshToken });
  return accessToken;
}

test.each([
  ['no token', 401, () => undefined, () => true],
  ['an expired token', 401, expiredToken, () => true],
  ['a signed-out token', 401, signedOutToken, () => true],
  ['a refresh token', 401, () => examples.student.refreshToken, () => true],
  [
    "a student's token as a key",
    401,
    () => examples.student.accessToken,
    url => !isForStudents(url),
  ],
  ['the back-office key elsewhere', 401, () => DEV_KEYS.BACK_OFFICE_KEY, url => !isForStaff(url)],
  ['the web-campus key elsewhere', 401, () => DEV_KEYS.WEB_CAMPUS_KEY, url => !isForWebCampus(url)],
  [
    "another student's token",
    404,
    async () => (await campus.newStudent()).accessToken,
    url => isForStudents(url) && url.includes(':id') && !SHARED.includes(url),
  ],
])('every route answers %s with %i', async (_name, expected, getToken, appliesTo) => {
  const client = createClient(campus.url, await getToken());
  const routes = campus.routes.filter(({ url }) => !OPEN.includes(url) && appliesTo(url));
  expect(routes.length).toBeGreaterThan(10);

  for (const route of routes) {
    const { params, body } = examples.exampleFor(route);
    const { status } = await client.call(route.method, pathOf(route.url, params), body);
    expect(status, `${route.method} ${route.url}`).toBe(expected);
  }
});

test('the same calls succeed for the student whose things they name', async () => {
  const routes = campus.routes.filter(({ url }) => isForStudents(url) && url.includes(':id'));
  for (const route of routes) {
    const { params, body } = examples.exampleFor(route);
    const { status } = await examples.student.call(route.method, pathOf(route.url, params), body);
    expect(status, `${route.method} ${route.url}`).toBeLessThan(300);
  }
});

test.each([
  '/assessments',
  '/threads',
  '/positions',
  '/courses/:id/notes',
  '/courses/:id/assistant',
])("%s lists nothing of a classmate's", async url => {
  const path = pathOf(url, examples.course);
  const classmate = await campus.newStudent();
  await campus.staff.enrol(classmate, examples.course);
  expect(await examples.student.items(path)).not.toEqual([]);
  expect(await classmate.items(path)).toEqual([]);
});

test('the OpenAPI document describes every route', async () => {
  const { paths } = (await campus.anyone.get('/openapi.json')).body;
  const routes = campus.routes.filter(({ method, websocket }) => method !== 'HEAD' && !websocket);
  const missing = routes.filter(
    ({ method, url }) => !paths[url.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()]?.summary
  );
  expect(missing.map(({ url }) => url)).toEqual([]);
});
