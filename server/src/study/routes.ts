import {
  IdParams,
  listOf,
  Note,
  NoteEdit,
  NoteRemoval,
  ReadingPosition,
  Uuid,
} from '@fernleaf/contract/schemas';
import { z } from 'zod';

import type { Context } from '../context';
import { requireEnrolment } from '../courses/enrolments';
import type { App } from '../http/app';
import { NO_CONTENT } from '../http/openapi';

import { listNotes, removeNote, saveNote } from './notes';
import { listPositions, savePosition } from './positions';

/** Notes and positions are the student's own work, so a paused enrolment does not hide them. */
export function studyRoutes(app: App, { db }: Context): void {
  app.get(
    '/positions',
    { schema: { summary: 'Reading positions', response: { 200: listOf(ReadingPosition) } } },
    async ({ signIn }) => ({ items: await listPositions(db, signIn.studentId) })
  );

  app.put(
    '/positions',
    { schema: { summary: 'Save a reading position', body: ReadingPosition, response: NO_CONTENT } },
    async ({ signIn, body }, reply) => {
      await requireEnrolment(db, signIn.studentId, body.courseId);
      await savePosition(db, signIn.studentId, body);
      reply.code(204);
    }
  );

  app.get(
    '/courses/:id/notes',
    {
      schema: { summary: 'Bookmarks and notes', params: IdParams, response: { 200: listOf(Note) } },
    },
    async ({ signIn, params }) => {
      await requireEnrolment(db, signIn.studentId, params.id);
      return { items: await listNotes(db, signIn.studentId, params.id) };
    }
  );

  app.put(
    '/notes/:id',
    {
      schema: {
        summary: 'Save a bookmark or note',
        params: z.object({ id: Uuid }),
        body: NoteEdit,
        response: NO_CONTENT,
      },
    },
    async ({ signIn, params, body }, reply) => {
      await requireEnrolment(db, signIn.studentId, body.courseId);
      await saveNote(db, signIn.studentId, params.id, body);
      reply.code(204);
    }
  );

  app.post(
    '/note-removals',
    { schema: { summary: 'Remove a bookmark or note', body: NoteRemoval, response: NO_CONTENT } },
    async ({ signIn, body }, reply) => {
      await removeNote(db, signIn.studentId, body.basedOn);
      reply.code(204);
    }
  );
}
