import { readFile } from 'node:fs/promises';

import type { MailThread, Page } from '@fernleaf/contract';
import { subDays } from 'date-fns/subDays';

import type { BackOffice } from '../institution/back-office-client';

import { parseManuscript, toEpub, toHtml } from './booklet-files';
import { toPdf } from './booklet-pdf';
import { SAMPLE_COURSES, type SampleCourse } from './courses';
import { SAMPLE_FAQ, SAMPLE_NEWS } from './editorial';
import { SAMPLE_STUDENTS } from './logins';
import { SAMPLE_MAIL } from './mail';

const ENROLLED_STUDENT = 'mara';
const DAYS_TO_GRADE = 7;

function ago(days: number): string {
  return subDays(new Date(), days).toISOString();
}

async function publishBooklet(
  office: BackOffice,
  name: string,
  moduleId: string,
  language: string
): Promise<void> {
  const markdown = await readFile(new URL(`booklets/${name}.md`, import.meta.url), 'utf8');
  const manuscript = parseManuscript(markdown, language);
  const formats = {
    pdf: await office.upload(`${name}.pdf`, await toPdf(manuscript)),
    epub: await office.upload(`${name}.epub`, toEpub(manuscript)),
    html: await office.upload(`${name}.html`, toHtml(manuscript)),
  };
  await office.put(`/booklets/${name}`, { moduleId, title: manuscript.title, formats });
}

async function addCourse(office: BackOffice, course: SampleCourse): Promise<void> {
  const { id: courseId, title, language, status } = course;
  const tutorId = `${courseId}-tutor`;
  const startDate = ago(course.startedDaysAgo).slice(0, 10);
  await office.put(`/tutors/${tutorId}`, { displayName: course.tutor });
  await office.put(`/courses/${courseId}`, { title, tutorId, startDate, language });
  await office.put(`/students/${ENROLLED_STUDENT}/enrolments/${courseId}`, { status });

  for (const [index, module] of course.modules.entries()) {
    const moduleId = `${courseId}-${index + 1}`;
    await office.put(`/modules/${moduleId}`, { courseId, order: index + 1, title: module.title });
    for (const name of module.booklets) await publishBooklet(office, name, moduleId, language);
  }

  for (const [index, { submittedDaysAgo, ...assessment }] of course.assessments.entries()) {
    await office.put(`/assessments/${courseId}-${index + 1}`, {
      ...assessment,
      courseId,
      studentId: ENROLLED_STUDENT,
      submittedAt: submittedDaysAgo && ago(submittedDaysAgo),
      gradedAt: submittedDaysAgo && ago(submittedDaysAgo - DAYS_TO_GRADE),
    });
  }
}

export async function fillSampleCampusOnce(office: BackOffice): Promise<void> {
  // Mail is filled in last, so a campus with mail is complete.
  const threads = await office.get<Page<MailThread>>('/threads');
  if (threads.items.length > 0) return;

  for (const student of SAMPLE_STUDENTS) await office.put(`/students/${student.id}`, student);
  for (const course of SAMPLE_COURSES) await addCourse(office, course);
  for (const [index, item] of SAMPLE_NEWS.entries()) {
    await office.put(`/news/news-${index + 1}`, { ...item, publishedAt: ago(item.daysAgo) });
  }
  for (const [index, entry] of SAMPLE_FAQ.entries()) {
    await office.put(`/faq/faq-${index + 1}`, { ...entry, order: index + 1 });
  }
  for (const [index, { messages, ...thread }] of SAMPLE_MAIL.entries()) {
    const path = `/threads/thread-${index + 1}`;
    await office.put(path, thread);
    for (const [number, body] of messages.entries())
      await office.put(`${path}/messages/${number + 1}`, { body });
  }
}
