import { MAX_ATTACHMENT_BYTES, MAX_BOOKLET_BYTES } from '@fernleaf/contract';
import { FileRef, FileRefInput, StaffUpload } from '@fernleaf/contract/schemas';
import { z } from 'zod';

import type { Context } from '../context';
import type { App } from '../http/app';
import { FILE_UPLOAD } from '../http/openapi';
import { notFound, Refusal } from '../http/refusals';

import { findFile } from './queries';
import { receiveFile } from './receiving';
import { sendFile } from './serving';
import { isValidlySigned } from './signed-urls';
import { storeAttachment, storeStaffFile } from './uploads';

const ATTACHMENTS_PER_MINUTE = 60;

const upload = {
  consumes: FILE_UPLOAD,
  querystring: z.object({
    fileName: z.string().optional().describe("Takes the place of the form part's file name"),
  }),
};

export function fileRoutes(app: App, context: Context): void {
  app.get(
    '/files/:objectKey',
    {
      schema: {
        summary: 'The file behind a signed URL, whole or as a byte range',
        params: FileRefInput,
        querystring: z.object({
          expires: z.string().default(''),
          signature: z.string().default(''),
        }),
      },
    },
    async ({ params, query }, reply) => {
      if (!isValidlySigned(context.settings, params.objectKey, query)) {
        throw new Refusal(403, 'bad-signature', 'signature: is wrong or has expired');
      }
      const file = await findFile(context.db, params.objectKey);
      if (!file) throw notFound('file');
      return sendFile(context.fileStore, file, reply);
    }
  );

  app.post(
    '/attachments',
    {
      schema: { ...upload, summary: 'Upload an attachment', response: { 200: FileRef } },
      config: { rateLimit: { max: ATTACHMENTS_PER_MINUTE } },
    },
    request =>
      receiveFile(request, MAX_ATTACHMENT_BYTES, file =>
        storeAttachment(context, request.signIn.studentId, file)
      )
  );

  app.post(
    '/back-office/files',
    {
      schema: {
        ...upload,
        summary: 'Upload a booklet or attachment',
        response: { 200: StaffUpload },
      },
    },
    request => receiveFile(request, MAX_BOOKLET_BYTES, file => storeStaffFile(context, file))
  );
}
