import { randomUUID } from 'node:crypto';

import { APP_REDIRECT_URI } from '@fernleaf/contract';

import { PNG } from '../support/files';

/** A student who has one of everything, and a well-formed call about it for each route. */
export async function createExamples(campus) {
  const { staff } = campus;
  const student = await campus.newStudent();
  const course = await staff.addCourse(student);
  const booklet = await staff.publish(course);
  const thread = await staff.writeTo(student);
  const message = await staff.reply(thread, 'The plan.', {
    attachment: await staff.upload('plan.png', PNG),
  });
  const records = {
    students: await staff.addStudent(),
    tutors: { id: course.tutorId, displayName: 'Dr Marsh' },
    courses: course,
    modules: { id: course.moduleId, courseId: course.id, order: 1, title: 'Circulation' },
    booklets: booklet,
    assessments: await staff.assess(student, course, {
      grade: 2,
      points: 1,
      maxPoints: 2,
      comment: 'Good',
      submittedAt: null,
      gradedAt: null,
    }),
    threads: thread,
    news: await staff.postNews(),
    faq: await staff.addFaq({ question: 'Can I?' }),
    notes: { id: randomUUID() },
  };

  const spot = {
    courseId: course.id,
    bookletId: booklet.id,
    place: { format: 'pdf', page: 1 },
    progress: 0.5,
    section: 'Valves',
    updatedAt: '2026-01-01T00:00:00Z',
  };
  const reply = { id: randomUUID(), body: 'Thanks', attachment: null };
  const bodies = {
    '/auth/web-link': {},
    '/attachments': {},
    '/back-office/files': {},
    '/auth/token': { code: 'a', codeVerifier: 'b', nonce: 'c', redirectUri: APP_REDIRECT_URI },
    '/auth/refresh': { refreshToken: 'unknown' },
    '/auth/logout': { refreshToken: 'unknown' },
    '/me/settings': {
      notifyMail: true,
      quietHours: { start: '22:00', end: '07:00', timeZone: 'UTC' },
    },
    '/me/push-tokens': { token: 'abc', platform: 'ios', language: 'en' },
    '/threads': {
      id: randomUUID(),
      counterpart: 'tutor',
      courseId: course.id,
      subject: 'Hello',
      message: reply,
    },
    '/threads/:id/messages': reply,
    '/threads/:id/read': { lastMessageId: message.id },
    '/courses/:id/assistant': { id: randomUUID(), text: 'Why?' },
    '/positions': { ...spot, deviceId: randomUUID() },
    '/notes/:id': {
      ...spot,
      bookletTitle: 'The heart',
      bookletVersion: 1,
      text: 'Hm',
      revision: randomUUID(),
      basedOn: [],
    },
    '/note-removals': { basedOn: [randomUUID()] },
    '/web-campus/redeem': { ticket: 'unknown' },
    '/back-office/students/:id/enrolments/:courseId': { status: 'active' },
    '/back-office/threads/:id/messages/:messageId': {
      body: message.body,
      attachment: message.attachment,
    },
  };

  await student.put('/positions', bodies['/positions']);
  await student.put(`/notes/${records.notes.id}`, bodies['/notes/:id']);
  await student.post(`/courses/${course.id}/assistant`, bodies['/courses/:id/assistant']);

  function exampleFor({ method, url }) {
    const record = records[url.replace('/back-office', '').split('/')[1]];
    const params = {
      id: record?.id,
      courseId: course.id,
      messageId: message.id,
      format: 'pdf',
      objectKey: 'none',
    };
    const body = ['GET', 'HEAD', 'DELETE'].includes(method)
      ? undefined
      : (bodies[url] ?? record ?? null);
    if (body === null) throw new Error(`Add an example body for ${method} ${url}`);
    return { params, body };
  }

  return { student, course, exampleFor };
}

export function pathOf(url, params) {
  return url.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]));
}
