import { randomUUID } from 'node:crypto';

import { BOOKLET_FORMATS, BOOKLET_TYPES, COUNTERPARTS, type StaffUpload } from '@fernleaf/contract';

import type { BackOffice } from './back-office-client';

/** A text's first value, a list of choices, or one of the two larger controls. */
export type Field = string | readonly string[] | { control: 'textarea' | 'file' };

export interface Submission {
  office: BackOffice;
  files: StaffUpload[];
  text(field: string): string;
  /** The field's value, fit for a URL's path. */
  id(field: string): string;
}

interface Form {
  title: string;
  fields: Record<string, Field>;
  submit(submission: Submission): Promise<unknown>;
}

const TEXTAREA = { control: 'textarea' } as const;
const FILE = { control: 'file' } as const;

/** What is not a number goes on as typed, so that the server refuses it by name. */
function numberOrNull(text: string): number | string | null {
  const number = Number(text.replace(',', '.'));
  if (Number.isNaN(number)) return text;
  return text.trim() === '' ? null : number;
}

function sendMessage({ office, files, text }: Submission, threadId: string): Promise<unknown> {
  return office.put(`/threads/${threadId}/messages/${randomUUID()}`, {
    body: text('body'),
    attachment: files[0],
  });
}

export const FORMS: Record<string, Form> = {
  grade: {
    title: 'Grade an assessment',
    fields: {
      id: 'anatomy-4',
      studentId: 'mara',
      courseId: 'anatomy',
      title: 'Case study: breathlessness',
      status: ['graded', 'submitted', 'open'],
      grade: '2.0',
      points: '',
      maxPoints: '',
      comment: TEXTAREA,
    },
    submit: ({ office, id, text }) =>
      office.put(`/assessments/${id('id')}`, {
        studentId: text('studentId'),
        courseId: text('courseId'),
        title: text('title'),
        status: text('status'),
        submittedAt: text('status') === 'open' ? null : new Date().toISOString(),
        grade: numberOrNull(text('grade')),
        points: numberOrNull(text('points')),
        maxPoints: numberOrNull(text('maxPoints')),
        comment: text('comment') || null,
      }),
  },
  answer: {
    title: 'Answer mail',
    fields: { threadId: '', body: TEXTAREA, attachment: FILE },
    submit: submission => sendMessage(submission, submission.id('threadId')),
  },
  mail: {
    title: 'Write to a student',
    fields: {
      studentId: 'mara',
      counterpart: COUNTERPARTS,
      courseId: '',
      subject: '',
      body: TEXTAREA,
      attachment: FILE,
    },
    async submit(submission) {
      const { office, text } = submission;
      const threadId = randomUUID();
      await office.put(`/threads/${threadId}`, {
        studentId: text('studentId'),
        counterpart: text('counterpart'),
        courseId: text('courseId') || null,
        subject: text('subject'),
      });
      await sendMessage(submission, threadId);
    },
  },
  enrol: {
    title: 'Enrol a student',
    fields: {
      studentId: 'jonas',
      courseId: 'anatomy',
      status: ['active', 'paused', 'completed', 'cancelled'],
    },
    submit: ({ office, id, text }) =>
      office.put(`/students/${id('studentId')}/enrolments/${id('courseId')}`, {
        status: text('status'),
      }),
  },
  booklet: {
    title: 'Publish a booklet (one file a format)',
    fields: { id: 'extra-reading', moduleId: 'anatomy-1', title: 'Extra reading', files: FILE },
    submit({ office, files, id, text }) {
      const formats = BOOKLET_FORMATS.map(format => [
        format,
        files.find(file => file.contentType === BOOKLET_TYPES[format]),
      ]);
      return office.put(`/booklets/${id('id')}`, {
        moduleId: text('moduleId'),
        title: text('title'),
        formats: Object.fromEntries(formats),
      });
    },
  },
  news: {
    title: 'Publish news',
    fields: { title: '', teaserText: '', bodyMarkdown: TEXTAREA },
    submit: ({ office, text }) =>
      office.put(`/news/${randomUUID()}`, {
        title: text('title'),
        teaserText: text('teaserText'),
        bodyMarkdown: text('bodyMarkdown'),
        publishedAt: new Date().toISOString(),
      }),
  },
  faq: {
    title: 'Add or change an FAQ entry (the samples are faq-1 to faq-8)',
    fields: { id: 'faq-9', category: 'Studying', question: '', answer: TEXTAREA, order: '9' },
    submit: ({ office, id, text }) =>
      office.put(`/faq/${id('id')}`, {
        category: text('category'),
        question: text('question'),
        answer: text('answer'),
        order: numberOrNull(text('order')),
      }),
  },
  delete: {
    title: 'Delete something',
    fields: { kind: ['faq', 'news', 'assessments', 'booklets', 'modules'], id: '' },
    submit: ({ office, id }) => office.delete(`/${id('kind')}/${id('id')}`),
  },
};
