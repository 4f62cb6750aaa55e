import { expect, test } from 'vitest';

import { sharedCampus } from '../../../../test/support/shared-campus';
import { listenAs } from '../../../../test/support/socket';

const campus = sharedCampus();

test('news for a later time stays hidden', async () => {
  const student = await campus.newStudent();
  const { id } = await campus.staff.postNews({ publishedAt: '2999-01-01T00:00:00Z' });
  expect((await student.get(`/news/${id}`)).status).toBe(404);
});

test('news for a later time is announced when it has become readable', async () => {
  const student = await campus.newStudent();
  const socket = await listenAs(student, campus.url);
  const { id } = await campus.staff.postNews({
    publishedAt: new Date(Date.now() + 400).toISOString(),
  });
  await expect.poll(() => socket.events).toHaveLength(1);
  expect((await student.get(`/news/${id}`)).status).toBe(200);
});

test('pages skip and repeat nothing, even among items of the same instant', async () => {
  const student = await campus.newStudent();
  const publishedAt = '2026-05-01T08:00:00.000Z';
  const posted = await Promise.all(
    Array.from({ length: 25 }, () => campus.staff.postNews({ publishedAt }))
  );

  const { body: first } = await student.get('/news');
  const all = [...first.items, ...(await student.items(`/news?cursor=${first.nextCursor}`))];

  const ids = items => items.map(({ id }) => id).sort();
  expect(ids(all.filter(item => item.publishedAt === publishedAt))).toEqual(ids(posted));
});
