import { IdParams, SettingsChange, Student, StudentInput } from '@fernleaf/contract/schemas';

import type { Context } from '../context';
import type { App } from '../http/app';
import { NO_CONTENT } from '../http/openapi';
import { wakeHeldPushes } from '../push/queueing';

import { changeSettings, getStudent } from './queries';
import { eraseStudent, registerStudent } from './registration';

export function studentRoutes(app: App, { db }: Context): void {
  const response = { 200: Student };

  app.get('/me', { schema: { summary: 'The signed-in student', response } }, ({ signIn }) =>
    getStudent(db, signIn.studentId)
  );

  app.patch(
    '/me/settings',
    { schema: { summary: 'Change notification settings', body: SettingsChange, response } },
    async ({ signIn, body }) => {
      const student = await changeSettings(db, signIn.studentId, body);
      if (body.quietHours !== undefined) await wakeHeldPushes(db, student.id);
      return student;
    }
  );

  app.put(
    '/back-office/students/:id',
    { schema: { summary: 'Register a student', params: IdParams, body: StudentInput, response } },
    ({ params, body }) => registerStudent(db, params.id, body)
  );

  app.delete(
    '/back-office/students/:id',
    {
      schema: { summary: 'Erase a student and their data', params: IdParams, response: NO_CONTENT },
    },
    async ({ params }, reply) => {
      await eraseStudent(db, params.id);
      reply.code(204);
    }
  );
}
