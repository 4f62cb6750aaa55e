import {
  Course,
  CourseInput,
  EnrolmentInput,
  Id,
  IdParams,
  listOf,
  Module,
  ModuleInput,
  TutorInput,
} from '@fernleaf/contract/schemas';

import type { Context } from '../context';
import { deleteRecord, saveRecord } from '../database/records';
import type { App } from '../http/app';
import { NO_CONTENT } from '../http/openapi';

import { saveEnrolment } from './enrolments';
import { listCourses, listModules } from './queries';

export function courseRoutes(app: App, { db }: Context): void {
  app.get(
    '/courses',
    { schema: { summary: "The student's courses", response: { 200: listOf(Course) } } },
    async ({ signIn }) => ({ items: await listCourses(db, signIn.studentId) })
  );

  app.get(
    '/courses/:id/modules',
    {
      schema: {
        summary: "A course's modules",
        params: IdParams,
        response: { 200: listOf(Module) },
      },
    },
    async ({ signIn, params }) => ({ items: await listModules(db, signIn.studentId, params.id) })
  );

  const write = { params: IdParams, response: NO_CONTENT };

  app.put(
    '/back-office/tutors/:id',
    { schema: { ...write, summary: 'Save a tutor', body: TutorInput } },
    async ({ params, body }, reply) => {
      await saveRecord(db, 'tutors', { ...params, ...body });
      reply.code(204);
    }
  );

  app.put(
    '/back-office/courses/:id',
    { schema: { ...write, summary: 'Save a course', body: CourseInput } },
    async ({ params, body }, reply) => {
      await saveRecord(db, 'courses', { ...params, ...body });
      reply.code(204);
    }
  );

  app.put(
    '/back-office/students/:id/enrolments/:courseId',
    {
      schema: {
        summary: "Enrol a student, or change an enrolment's status",
        params: IdParams.extend({ courseId: Id }),
        body: EnrolmentInput,
        response: NO_CONTENT,
      },
    },
    async ({ params, body }, reply) => {
      await saveEnrolment(db, { studentId: params.id, courseId: params.courseId, ...body });
      reply.code(204);
    }
  );

  app.put(
    '/back-office/modules/:id',
    { schema: { ...write, summary: 'Save a module', body: ModuleInput } },
    async ({ params, body }, reply) => {
      await saveRecord(db, 'modules', { ...params, ...body });
      reply.code(204);
    }
  );

  app.delete(
    '/back-office/modules/:id',
    { schema: { ...write, summary: 'Delete a module and its booklets' } },
    async ({ params }, reply) => {
      await deleteRecord(db, 'modules', params.id);
      reply.code(204);
    }
  );
}
