import {
  type FileRef,
  type FileRefInput,
  isAttachmentType,
  MAX_ATTACHMENT_BYTES,
  MB,
  type SignedUrl,
} from '@fernleaf/contract';

import type { Context } from '../context';
import type { Database } from '../database/connection';
import { getOwnUpload } from '../files/queries';
import { signedUrlOf } from '../files/signed-urls';
import { invalid, notFound } from '../http/refusals';

import { findMessage } from './messages';
import { getThread, type Party } from './threads';

export async function resolveAttachment(
  db: Database,
  sender: Party,
  { objectKey }: FileRefInput
): Promise<FileRef> {
  const file = await getOwnUpload(db, sender, 'attachment', objectKey);
  if (!isAttachmentType(file.contentType) || file.sizeBytes > MAX_ATTACHMENT_BYTES) {
    throw invalid(
      'attachment',
      `must be a PDF, JPG or PNG of at most ${MAX_ATTACHMENT_BYTES / MB} MB`
    );
  }
  return file;
}

export async function getAttachmentUrl(
  { db, settings }: Context,
  party: Party,
  { id, messageId }: { id: string; messageId: string }
): Promise<SignedUrl> {
  const thread = await getThread(db, party, id);
  const message = await findMessage(db, thread.id, messageId);
  if (!message?.attachment) throw notFound('attachment');
  return { url: signedUrlOf(settings, message.attachment.objectKey) };
}
