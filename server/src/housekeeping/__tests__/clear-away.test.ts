import { readdir } from 'node:fs/promises';

import { expect, test } from 'vitest';

import { PNG } from '../../../../test/support/files';
import { jobsDone, sharedCampus } from '../../../../test/support/shared-campus';
import { enqueue } from '../../jobs/queue';

const campus = sharedCampus();
const LONG_AGO = '2020-01-01T00:00:00Z';

async function clearAway() {
  await enqueue(campus.db, 'clearAway', {});
  await jobsDone(campus);
}

test('of old files, only those that something refers to stay', async () => {
  const student = await campus.staff.addStudent();
  const course = await campus.staff.addCourse(student);
  const published = await campus.staff.publish(course);
  const attachment = await campus.staff.upload('plan.png', PNG);
  await campus.staff.reply(await campus.staff.writeTo(student), 'The plan.', { attachment });
  await campus.staff.upload('never used.png', PNG);
  await campus.staff.delete(`/booklets/${(await campus.staff.publish(course)).id}`);
  await jobsDone(campus);
  await campus.db.updateTable('files').set({ keepUntil: LONG_AGO }).execute();

  await clearAway();

  const stored = await readdir(campus.settings.FILES_DIR);
  expect(stored.sort()).toEqual([published.formats.pdf.objectKey, attachment.objectKey].sort());
});

test('a fresh upload is given time to be used', async () => {
  const { objectKey } = await campus.staff.upload('fresh.png', PNG);
  await clearAway();
  expect(await readdir(campus.settings.FILES_DIR)).toContain(objectKey);
});

test.each(['signIns', 'accessTokens', 'refreshTokens', 'tickets'])(
  'expired %s are cleared away',
  async table => {
    await (await campus.newStudent()).post('/auth/web-link');
    await campus.db.updateTable(table).set({ expiresAt: LONG_AGO }).execute();
    await (await campus.newStudent()).post('/auth/web-link');
    await clearAway();
    expect(await campus.db.selectFrom(table).selectAll().execute()).toHaveLength(1);
  }
);
