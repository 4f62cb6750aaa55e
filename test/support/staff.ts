import { randomUUID } from 'node:crypto';

import { createBackOffice } from '../../dev/institution/back-office-client';

import { pdfOf } from './files';

/** What staff do in the back office, with a plain default for all that a test does not care about. */
export function createStaff(serverUrl) {
  const office = createBackOffice(serverUrl);

  async function save(kind, { id = randomUUID(), ...fields }) {
    await office.put(`/${kind}/${encodeURIComponent(id)}`, fields);
    return { id, ...fields };
  }

  const staff = {
    ...office,

    addStudent(fields = {}) {
      const id = randomUUID();
      return save('students', {
        id,
        authId: id,
        displayName: 'Mara Lind',
        studentNumber: '4711',
        ...fields,
      });
    },

    enrol: (student, course, status = 'active') =>
      office.put(`/students/${student.id}/enrolments/${encodeURIComponent(course.id)}`, { status }),

    /** A course with one module, in which the student is enrolled. */
    async addCourse(student, fields = {}) {
      const tutor = await save('tutors', { displayName: 'Dr Marsh' });
      const course = await save('courses', {
        title: 'Anatomy',
        tutorId: tutor.id,
        startDate: '2027-03-01',
        language: 'en',
        ...fields,
      });
      const module = await save('modules', { courseId: course.id, order: 1, title: 'Circulation' });
      await staff.enrol(student, course);
      return { ...course, moduleId: module.id };
    },

    async publish(course, { files = { pdf: pdfOf() }, fileName = 'booklet', ...fields } = {}) {
      const formats = {};
      for (const [format, content] of Object.entries(files)) {
        formats[format] = await office.upload(`${fileName}.${format}`, content);
      }
      return save('booklets', {
        moduleId: course.moduleId,
        title: 'The heart',
        ...fields,
        formats,
      });
    },

    assess: (student, course, fields = {}) =>
      save('assessments', {
        studentId: student.id,
        courseId: course.id,
        title: 'Essay',
        status: 'graded',
        ...fields,
      }),

    reply: (thread, body, { id = randomUUID(), attachment = null } = {}) =>
      office.put(`/threads/${encodeURIComponent(thread.id)}/messages/${id}`, { body, attachment }),

    async writeTo(student, { bodies = ['Welcome aboard.'], ...fields } = {}) {
      const thread = await save('threads', {
        studentId: student.id,
        counterpart: 'study_support',
        subject: 'Welcome',
        ...fields,
      });
      for (const body of bodies) await staff.reply(thread, body);
      return thread;
    },

    /** The student's threads, each with its messages. */
    async mailFrom(student) {
      const threads = [];
      for (let cursor = ''; cursor !== null;) {
        const page = await office.get(`/threads?cursor=${cursor}`);
        threads.push(...page.items.filter(({ studentId }) => studentId === student.id));
        cursor = page.nextCursor;
      }
      for (const thread of threads)
        thread.messages = (await office.get(`/threads/${thread.id}/messages`)).items;
      return threads;
    },

    /** A change of account ends a student's sign-ins, so this changes it and changes it back. */
    async endSignIns(student) {
      await save('students', { ...student, authId: randomUUID() });
      await save('students', student);
    },

    postNews: (fields = {}) =>
      save('news', {
        title: 'Library hours',
        teaserText: 'Open for longer.',
        bodyMarkdown: 'Now open **until ten**.',
        publishedAt: new Date().toISOString(),
        ...fields,
      }),

    addFaq: fields =>
      save('faq', { category: 'Studying', answer: 'Yes, you can.', order: 1, ...fields }),
  };
  return staff;
}
