import { TZDate } from '@date-fns/tz';
import {
  Answer,
  AssistantHistory,
  CursorQuery,
  IdParams,
  Question,
} from '@fernleaf/contract/schemas';

import type { Context } from '../context';
import { requireEnrolment, requireReadable } from '../courses/enrolments';
import type { App } from '../http/app';

import { answerQuestion } from './answering';
import { createCourseIndexes } from './course-indexes';
import { type Chat, countRemaining, listHistory } from './questions';

export function assistantRoutes(app: App, context: Context): void {
  const { db, settings } = context;
  const indexOf = createCourseIndexes(context);

  async function openChat(studentId: string, courseId: string): Promise<Chat> {
    requireReadable(await requireEnrolment(db, studentId, courseId));
    const day = TZDate.tz(settings.CAMPUS_TIME_ZONE).toISOString().slice(0, 10);
    return { studentId, courseId, day };
  }

  app.post(
    '/courses/:id/assistant',
    {
      schema: {
        summary: 'Ask the assistant',
        params: IdParams,
        body: Question,
        response: { 200: Answer },
      },
      // Here a 429 has to mean the daily limit.
      config: { rateLimit: false },
    },
    async ({ signIn, params, body }) =>
      answerQuestion(context, indexOf, await openChat(signIn.studentId, params.id), body)
  );

  app.get(
    '/courses/:id/assistant',
    {
      schema: {
        summary: 'Earlier questions and answers',
        params: IdParams,
        querystring: CursorQuery,
        response: { 200: AssistantHistory },
      },
    },
    async ({ signIn, params, query }) => {
      const chat = await openChat(signIn.studentId, params.id);
      return {
        ...(await listHistory(db, chat, query.cursor)),
        remainingToday: await countRemaining(db, chat),
      };
    }
  );
}
