import { randomUUID } from 'node:crypto';

import { beforeEach, expect, test } from 'vitest';

import { PNG } from '../../../../test/support/files';
import { sharedCampus } from '../../../../test/support/shared-campus';

const campus = sharedCampus();
let student;

beforeEach(async () => {
  student = await campus.newStudent();
});

const message = (fields = {}) => ({ id: randomUUID(), body: 'It will not open.', ...fields });
const thread = (fields = {}) => ({
  id: randomUUID(),
  counterpart: 'tech_support',
  subject: 'Help',
  message: message(),
  ...fields,
});
const begin = async fields => (await student.post('/threads', thread(fields))).body;
const unreadTotal = async () => (await student.get('/threads')).body.unreadTotal;
const waiting = async () =>
  (await campus.backOffice.items('/threads?awaitingReply=true')).map(({ id }) => id);

test('a thread sent several times at once is delivered once', async () => {
  const mail = thread();
  const replies = await Promise.all([1, 2, 3].map(() => student.post('/threads', mail)));
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect(await student.items(`/threads/${mail.id}/messages`)).toHaveLength(1);
});

test('a reply sent several times at once is delivered once', async () => {
  const path = `/threads/${(await begin()).id}/messages`;
  const reply = message();
  await Promise.all([1, 2, 3].map(() => student.post(path, reply)));
  expect(await student.items(path)).toMatchObject([{ position: 1 }, { position: 2 }]);
});

test('other text under a used id is refused, not dropped', async () => {
  const { id, lastMessageId } = await begin();
  const reply = await student.post(`/threads/${id}/messages`, {
    id: lastMessageId,
    body: 'Other text',
  });
  expect(reply.status).toBe(409);
});

test("a new thread cannot take the id of another student's", async () => {
  const theirs = await campus.staff.writeTo(await campus.staff.addStudent());
  await begin({ id: theirs.id });
  expect(await campus.backOffice.items(`/threads/${theirs.id}/messages`)).toHaveLength(1);
});

test.each([
  ['subject', { subject: '   ' }],
  ['subject', { subject: 'a'.repeat(121) }],
  ['message.body', { message: message({ body: 'a'.repeat(5_001) }) }],
  ['courseId', { counterpart: 'tutor' }],
  ['courseId', { courseId: 'not-mine' }],
])('a bad %s is refused by name (%#)', async (field, fields) => {
  expect((await begin(fields)).message).toMatch(new RegExp(`^${field}:`));
});

test('Inbox holds threads with a staff message, and Sent those with one of the student', async () => {
  await begin({ subject: 'Mine' });
  await campus.staff.writeTo(student, { subject: 'Theirs' });
  await campus.staff.reply(await begin({ subject: 'Both' }), 'Answered.');
  expect(await student.items('/threads?folder=inbox')).toMatchObject([
    { subject: 'Both' },
    { subject: 'Theirs' },
  ]);
  expect(await student.items('/threads?folder=sent')).toMatchObject([
    { subject: 'Both' },
    { subject: 'Mine' },
  ]);
});

test('a thread that staff have not yet written in is not listed', async () => {
  await campus.staff.writeTo(student, { bodies: [] });
  expect(await student.items('/threads')).toEqual([]);
});

test("reading a thread clears that thread's count only", async () => {
  const { id } = await campus.staff.writeTo(student, { bodies: ['One', 'Two'] });
  await campus.staff.writeTo(student);
  await student.post(`/threads/${id}/read`);
  expect(await unreadTotal()).toBe(1);
});

test('a late read receipt does not clear newer mail', async () => {
  const conversation = await begin();
  const seen = await campus.staff.reply(conversation, 'Seen');
  await campus.staff.reply(conversation, 'Newer');
  await student.post(`/threads/${conversation.id}/read`, { lastMessageId: seen.id });
  expect(await unreadTotal()).toBe(1);
});

test('a long thread opens at its newest messages and pages back to the first', async () => {
  const bodies = Array.from({ length: 35 }, (_, index) => `Message ${index}`);
  const path = `/threads/${(await campus.staff.writeTo(student, { bodies })).id}/messages`;
  const { body: newest } = await student.get(path);
  const older = await student.items(`${path}?cursor=${newest.nextCursor}`);
  expect([...older, ...newest.items].map(({ body }) => body)).toEqual(bodies);
});

test('a thread awaits a reply until staff answer', async () => {
  const conversation = await begin();
  expect(await waiting()).toContain(conversation.id);
  await campus.staff.reply(conversation, 'Try again now.');
  expect(await waiting()).not.toContain(conversation.id);
});

test("the back office can open a student's attachment", async () => {
  const { body: attachment } = await student.upload('/attachments', 'scan.png', PNG);
  const { id } = await begin({ message: message({ attachment }) });
  const [received] = await campus.backOffice.items(`/threads/${id}/messages`);
  expect(Buffer.from(await (await fetch(received.attachment.url)).arrayBuffer())).toEqual(PNG);
});

test('a student cannot attach what another uploaded', async () => {
  const { body: attachment } = await (
    await campus.newStudent()
  ).upload('/attachments', 'scan.png', PNG);
  expect((await begin({ message: message({ attachment }) })).message).toMatch(/^attachment:/);
});
