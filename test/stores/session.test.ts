import { afterEach, beforeEach, expect, test } from 'vitest';

import { courses } from '@/services/courses.service';

import { startHeadlessApp } from '../support/headless-app';
import { sharedCampus } from '../support/shared-campus';

const campus = sharedCampus();
const REFRESH = /POST \/auth\/refresh/;
let app;

beforeEach(async () => {
  app = await startHeadlessApp(campus);
  await expect.poll(() => app.phone.connection.requests).toContain('GET /faq');
});
afterEach(() => app.stop());

const expireAccessTokens = () => campus.db.deleteFrom('accessTokens').execute();
const readCourses = () => app.scope().cache.reload(courses);

test('a refresh whose reply is lost leaves the student signed in, across a restart', async () => {
  app.phone.connection.fail(REFRESH, 'lost-reply');
  await expireAccessTokens();
  expect(await readCourses()).toBe(false);

  app.phone.connection.heal();
  await app.restart();
  expect(await readCourses()).toBe(true);
});

test.each(['refusal', 'silence', 'rate-limit'])(
  'a refresh that meets %s signs nobody out',
  async fault => {
    app.phone.timing.writeTimeout = 200;
    app.phone.connection.fail(REFRESH, fault);
    await expireAccessTokens();
    await readCourses();
    expect(app.status()).toBe('signed-in');
  }
);

test('calls that are refused together share one refresh', async () => {
  await expireAccessTokens();
  await Promise.all(['/me', '/faq', '/news'].map(path => app.scope().api({ method: 'GET', path })));
  expect(app.phone.connection.requests.filter(line => REFRESH.test(line))).toHaveLength(1);
});

test('a reply that is under way at sign-out does not land', async () => {
  await campus.staff.addCourse(app.student);
  const { connection } = app.phone;
  connection.fail(/GET \/courses$/, 'delay');
  connection.replies.length = 0;
  const reading = readCourses();
  await expect.poll(() => connection.replies.map(({ line }) => line)).toContain('GET /courses');

  await app.session().signOut({ keepDownloads: true });
  await reading;

  expect(app.phone.device.storage.dump()).not.toContain('Anatomy');
});

test('a sign-in that the keychain kept through a reinstall is not used', async () => {
  const { storage } = app.phone.device;
  await storage.multiRemove(await storage.getAllKeys());
  await app.restart();
  expect(app.status()).toBe('signed-out');
});
