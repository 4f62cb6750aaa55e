import { z } from 'zod';

import { MAX_BODY_LENGTH, MAX_SUBJECT_LENGTH } from '../limits';
import { COUNTERPARTS } from '../names';

import { Count, Id, orNull, pageOf, Timestamp, Uuid, writtenText } from './common';
import { FileRef, FileRefInput, SignedUrl } from './files';

export const Counterpart = z.enum(COUNTERPARTS);
export type Counterpart = z.infer<typeof Counterpart>;

export const MailFolder = z.enum(['inbox', 'sent']);
export type MailFolder = z.infer<typeof MailFolder>;

export const MessageInput = z.object({
  body: writtenText(MAX_BODY_LENGTH),
  attachment: orNull(FileRefInput),
});
export type MessageInput = z.infer<typeof MessageInput>;

export const NewMessage = MessageInput.extend({ id: Uuid });
export type NewMessage = z.infer<typeof NewMessage>;

const Envelope = z
  .object({
    counterpart: Counterpart,
    courseId: orNull(Id),
    subject: writtenText(MAX_SUBJECT_LENGTH),
  })
  .refine(({ counterpart, courseId }) => counterpart !== 'tutor' || courseId !== null, {
    path: ['courseId'],
    error: 'is needed for mail with a tutor',
  });

export const NewThread = Envelope.safeExtend({ id: Uuid, message: NewMessage });
export type NewThread = z.infer<typeof NewThread>;

export const StaffThreadInput = Envelope.safeExtend({ studentId: Id });
export type StaffThreadInput = z.infer<typeof StaffThreadInput>;

export const MailThread = z.object({
  id: Id,
  studentId: Id,
  ...Envelope.shape,
  lastMessageId: z.string().describe('Empty while staff have not yet written the first'),
  lastMessageAt: Timestamp,
  preview: z.string().describe('The start of the last message'),
  unreadForStudent: Count,
});
export type MailThread = z.infer<typeof MailThread>;

/** Newest first. `unreadTotal` counts the unread messages of all threads, not just this page's. */
export const ThreadPage = pageOf(MailThread).extend({ unreadTotal: Count });
export type ThreadPage = z.infer<typeof ThreadPage>;

export const MailMessage = z.object({
  id: Id,
  threadId: Id,
  position: Count.describe('1 for the first message of its thread'),
  fromStudent: z.boolean(),
  body: z.string(),
  attachment: FileRef.nullable(),
  sentAt: Timestamp,
  sendState: z.enum(['queued', 'sent', 'failed']).describe('Always `sent` on the server'),
});
export type MailMessage = z.infer<typeof MailMessage>;

/** The first page holds the newest messages. Within a page they stand oldest first. */
export const MessagePage = pageOf(MailMessage).extend({ thread: MailThread });
export type MessagePage = z.infer<typeof MessagePage>;

export const StaffMessagePage = MessagePage.extend({
  items: z.array(MailMessage.extend({ attachment: FileRef.extend(SignedUrl.shape).nullable() })),
});
export type StaffMessagePage = z.infer<typeof StaffMessagePage>;

export const ReadReceipt = z.object({ lastMessageId: Id.optional() });
export type ReadReceipt = z.infer<typeof ReadReceipt>;

export const MessageParams = z.object({ id: Id, messageId: Id });
