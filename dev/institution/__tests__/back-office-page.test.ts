import { randomUUID } from 'node:crypto';

import { beforeAll, expect, test } from 'vitest';

import { pdfOf } from '../../../test/support/files';
import { sharedCampus } from '../../../test/support/shared-campus';
import { fillSampleCampusOnce } from '../../sample/campus';

const campus = sharedCampus();
let mara;

beforeAll(async () => {
  await fillSampleCampusOnce(campus.staff);
  mara = await campus.signIn({ id: 'mara' });
});

function submit(form, fields) {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, value);
  return fetch(`${campus.institution.url}/back-office/${form}`, { method: 'POST', body });
}

const anatomy = { studentId: 'mara', courseId: 'anatomy' };

test.each([
  [
    'grade',
    { ...anatomy, id: 'new', title: 'Oral', status: 'graded', grade: '5,3' },
    '/assessments',
    '5.3',
  ],
  [
    'enrol',
    { studentId: 'mara', courseId: 'research', status: 'completed' },
    '/courses',
    'completed',
  ],
  [
    'booklet',
    { id: 'new', moduleId: 'anatomy-1', title: 'Atlas', files: new File([pdfOf()], 'a.pdf') },
    '/courses/anatomy/modules',
    'Atlas',
  ],
  [
    'mail',
    { ...anatomy, counterpart: 'tutor', subject: 'Hello', body: 'Good luck' },
    '/threads',
    'Good luck',
  ],
  ['answer', { threadId: 'thread-1', body: 'Any time' }, '/threads', 'Any time'],
  [
    'news',
    { title: 'Snow day', teaserText: 'Stay in', bodyMarkdown: 'Closed' },
    '/news',
    'Snow day',
  ],
  [
    'faq',
    { id: 'faq-1', category: 'App', question: 'Why ferns?', answer: 'Calm', order: '1' },
    '/faq',
    'Why ferns?',
  ],
])('what the %s form saves reaches the student', async (form, fields, path, text) => {
  await submit(form, fields);
  expect(JSON.stringify(await mara.items(path))).toContain(text);
});

test("waiting mail is listed, with the student's markup as text", async () => {
  await mara.post('/threads/thread-2/messages', { id: randomUUID(), body: '<b>Help</b>' });
  const page = await fetch(`${campus.institution.url}/back-office`);
  expect(await page.text()).toContain('&lt;b&gt;Help&lt;/b&gt;');
});
