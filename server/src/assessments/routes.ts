import { Assessment, AssessmentInput, IdParams, listOf } from '@fernleaf/contract/schemas';

import type { Context } from '../context';
import type { App } from '../http/app';
import { NO_CONTENT } from '../http/openapi';

import { deleteAssessment, saveAssessment } from './grading';
import { listAssessments } from './queries';

export function assessmentRoutes(app: App, { db }: Context): void {
  app.get(
    '/assessments',
    { schema: { summary: "The student's assessments", response: { 200: listOf(Assessment) } } },
    async ({ signIn }) => ({ items: await listAssessments(db, signIn.studentId) })
  );

  app.put(
    '/back-office/assessments/:id',
    {
      schema: {
        summary: 'Save an assessment; the reply shows it as the student will see it',
        params: IdParams,
        body: AssessmentInput,
        response: { 200: Assessment },
      },
    },
    ({ params, body }) => saveAssessment(db, { ...body, id: params.id })
  );

  app.delete(
    '/back-office/assessments/:id',
    { schema: { summary: 'Delete an assessment', params: IdParams, response: NO_CONTENT } },
    async ({ params }, reply) => {
      await deleteAssessment(db, params.id);
      reply.code(204);
    }
  );
}
