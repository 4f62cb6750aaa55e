import { randomUUID } from 'node:crypto';

import { beforeEach, expect, test, vi } from 'vitest';

import { toEpub, toHtml } from '../../../../dev/sample/booklet-files';
import { toPdf } from '../../../../dev/sample/booklet-pdf';
import { createClient } from '../../../../test/support/client';
import { HEART } from '../../../../test/support/files';
import { jobsDone, sharedCampus } from '../../../../test/support/shared-campus';

const languageModel = { write: vi.fn() };
const campus = sharedCampus(() => ({ parts: { languageModel } }));
let student, course, booklet;

const PACEMAKER = 'What is the natural pacemaker of the heart?';

beforeEach(async () => {
  languageModel.write.mockReset().mockRejectedValue(new Error('The model is down'));
  student = await campus.newStudent();
  course = await campus.staff.addCourse(student);
  booklet = await campus.staff.publish(course, { files: { html: toHtml(HEART) } });
  await jobsDone(campus);
});

const ask = async (text, id?) =>
  (await student.post(`/courses/${course.id}/assistant`, { id, text })).body;

test('when the model fails, the answer is the quotation', async () => {
  expect((await ask(PACEMAKER)).answer).toContain('The sinoatrial node is the natural pacemaker');
});

test('the model words the answer from the passages, the question and earlier turns alone', async () => {
  languageModel.write.mockResolvedValue('The sinoatrial node.');
  await ask(PACEMAKER);
  await ask('How many chambers has the heart?');
  expect(languageModel.write).toHaveBeenLastCalledWith({
    passages: expect.arrayContaining([expect.stringContaining('four chambers')]),
    question: 'How many chambers has the heart?',
    history: [{ question: PACEMAKER, answer: 'The sinoatrial node.' }],
  });
});

test('the model is not asked when no passage fits', async () => {
  expect((await ask('Who won the football world cup?')).sources).toEqual([]);
  expect(languageModel.write).not.toHaveBeenCalled();
});

test('a booklet in three formats is one source with three places', async () => {
  const files = { html: toHtml(HEART), epub: toEpub(HEART), pdf: await toPdf(HEART) };
  await campus.staff.publish(course, { id: booklet.id, files });
  await jobsDone(campus);
  const sources = (await ask(PACEMAKER)).sources.filter(({ section }) => section === 'Rhythm');
  expect(sources.map(({ places }) => places.length)).toEqual([3]);
});

test('a changed booklet counts at once', async () => {
  await ask(PACEMAKER);
  const html = toHtml(HEART).replace('sinoatrial', 'sinus');
  await campus.staff.publish(course, { id: booklet.id, files: { html } });
  expect((await ask(PACEMAKER)).answer).toContain('sinus node');
});

test('no answer draws on another course', async () => {
  course = await campus.staff.addCourse(student);
  expect((await ask(PACEMAKER)).sources).toEqual([]);
});

test('the history holds each question with its answer', async () => {
  const { answer } = await ask(PACEMAKER);
  expect(await student.items(`/courses/${course.id}/assistant`)).toMatchObject([
    { role: 'user', text: PACEMAKER },
    { role: 'assistant', text: answer },
  ]);
});

test.each([' ', 'a'.repeat(1_001)])('a refused question is not counted (%#)', async text => {
  expect((await ask(text)).message).toMatch(/^text:/);
  expect((await ask(PACEMAKER)).remainingToday).toBe(29);
});

test('a question sent again under its id is not counted', async () => {
  const id = randomUUID();
  await ask(PACEMAKER, id);
  expect((await ask(PACEMAKER, id)).remainingToday).toBe(29);
});

test("yesterday's questions are not counted", async () => {
  await ask(PACEMAKER);
  await campus.db.updateTable('questions').set({ day: '2020-01-01' }).execute();
  expect((await ask(PACEMAKER)).remainingToday).toBe(29);
});

test('of 40 simultaneous questions to two servers, exactly 30 are answered', async () => {
  const elsewhere = createClient((await campus.addServer()).url, student.accessToken);
  const replies = await Promise.all(
    Array.from({ length: 40 }, (_, index) =>
      (index % 2 ? student : elsewhere).post(`/courses/${course.id}/assistant`, { text: PACEMAKER })
    )
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([
    ...Array(30).fill(200),
    ...Array(10).fill(429),
  ]);
});
