import {
  CursorQuery,
  IdParams,
  MailFolder,
  MailMessage,
  MailThread,
  MessagePage,
  MessageParams,
  NewMessage,
  NewThread,
  ReadReceipt,
  SignedUrl,
  ThreadPage,
} from '@fernleaf/contract/schemas';

import type { Context } from '../context';
import type { App } from '../http/app';
import { NO_CONTENT } from '../http/openapi';

import { getAttachmentUrl } from './attachments';
import { listMessages } from './messages';
import { beginThread, sendAsStudent } from './sending';
import { listFolder } from './thread-lists';
import { getThread } from './threads';
import { markRead } from './unread';

export function studentMailRoutes(app: App, context: Context): void {
  const { db } = context;

  app.get(
    '/threads',
    {
      schema: {
        summary: "The student's threads",
        querystring: CursorQuery.extend({ folder: MailFolder.optional() }),
        response: { 200: ThreadPage },
      },
    },
    ({ signIn, query }) => listFolder(db, signIn.studentId, query)
  );

  app.post(
    '/threads',
    { schema: { summary: 'Begin a thread', body: NewThread, response: { 200: MailThread } } },
    ({ signIn, body }) => beginThread(db, signIn.studentId, body)
  );

  app.get(
    '/threads/:id/messages',
    {
      schema: {
        summary: "A thread's messages",
        params: IdParams,
        querystring: CursorQuery,
        response: { 200: MessagePage },
      },
    },
    ({ signIn, params, query }) => listMessages(db, signIn.studentId, params.id, query.cursor)
  );

  app.post(
    '/threads/:id/messages',
    {
      schema: {
        summary: 'Reply',
        params: IdParams,
        body: NewMessage,
        response: { 200: MailMessage },
      },
    },
    ({ signIn, params, body }) => sendAsStudent(db, signIn.studentId, params.id, body)
  );

  app.get(
    '/threads/:id/messages/:messageId/attachment',
    {
      schema: {
        summary: "A signed URL for a message's attachment",
        params: MessageParams,
        response: { 200: SignedUrl },
      },
    },
    ({ signIn, params }) => getAttachmentUrl(context, signIn.studentId, params)
  );

  app.post(
    '/threads/:id/read',
    {
      schema: {
        summary: 'Mark a thread as read',
        params: IdParams,
        body: ReadReceipt.nullish(),
        response: NO_CONTENT,
      },
    },
    async ({ signIn, params, body }, reply) => {
      const thread = await getThread(db, signIn.studentId, params.id);
      await markRead(db, thread.id, body?.lastMessageId);
      reply.code(204);
    }
  );
}
