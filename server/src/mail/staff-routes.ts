import {
  CursorQuery,
  IdParams,
  MailMessage,
  MailThread,
  MessageInput,
  MessageParams,
  pageOf,
  SignedUrl,
  StaffMessagePage,
  StaffThreadInput,
} from '@fernleaf/contract/schemas';
import { z } from 'zod';

import type { Context } from '../context';
import { BACK_OFFICE } from '../files/queries';
import { signedUrlOf } from '../files/signed-urls';
import type { App } from '../http/app';
import { NO_CONTENT } from '../http/openapi';

import { getAttachmentUrl } from './attachments';
import { listMessages } from './messages';
import { sendAsStaff } from './sending';
import { listAllThreads } from './thread-lists';
import { saveThread } from './threads';

export function staffMailRoutes(app: App, context: Context): void {
  const { db, settings } = context;

  app.get(
    '/back-office/threads',
    {
      schema: {
        summary: "Students' threads, newest first",
        querystring: CursorQuery.extend({ awaitingReply: z.stringbool().default(false) }),
        response: { 200: pageOf(MailThread) },
      },
    },
    ({ query }) => listAllThreads(db, query.awaitingReply ? 'awaitingReply' : 'all', query.cursor)
  );

  app.put(
    '/back-office/threads/:id',
    {
      schema: {
        summary: 'Begin a thread, which the student sees once it has a message',
        params: IdParams,
        body: StaffThreadInput,
        response: NO_CONTENT,
      },
    },
    async ({ params, body }, reply) => {
      await saveThread(db, params.id, body);
      reply.code(204);
    }
  );

  app.get(
    '/back-office/threads/:id/messages',
    {
      schema: {
        summary: "A thread's messages, with a signed URL for each attachment",
        params: IdParams,
        querystring: CursorQuery,
        response: { 200: StaffMessagePage },
      },
    },
    async ({ params, query }) => {
      const page = await listMessages(db, BACK_OFFICE, params.id, query.cursor);
      const items = page.items.map(({ attachment, ...message }) => ({
        ...message,
        attachment: attachment && {
          ...attachment,
          url: signedUrlOf(settings, attachment.objectKey),
        },
      }));
      return { ...page, items };
    }
  );

  app.get(
    '/back-office/threads/:id/messages/:messageId/attachment',
    {
      schema: {
        summary: 'A fresh signed URL',
        params: MessageParams,
        response: { 200: SignedUrl },
      },
    },
    ({ params }) => getAttachmentUrl(context, BACK_OFFICE, params)
  );

  app.put(
    '/back-office/threads/:id/messages/:messageId',
    {
      schema: {
        summary: 'Write to the student',
        params: MessageParams,
        body: MessageInput,
        response: { 200: MailMessage },
      },
    },
    ({ params, body }) => sendAsStaff(db, params.id, { id: params.messageId, ...body })
  );
}
