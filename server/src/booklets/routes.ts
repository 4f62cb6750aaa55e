import {
  BookletDownload,
  BookletFormatParams,
  BookletInput,
  IdParams,
  PublishedBooklet,
} from '@fernleaf/contract/schemas';

import type { Context } from '../context';
import { signedUrlOf } from '../files/signed-urls';
import type { App } from '../http/app';
import { NO_CONTENT } from '../http/openapi';

import { publishBooklet, withdrawBooklet } from './publishing';
import { getPublishedBooklet, getReadableFile } from './queries';

export function bookletRoutes(app: App, { db, settings }: Context): void {
  app.get(
    '/booklets/:id/files/:format',
    {
      schema: {
        summary: "A signed URL for a booklet's file",
        params: BookletFormatParams,
        response: { 200: BookletDownload },
      },
    },
    async ({ signIn, params }) => {
      const { objectKey, sizeBytes, sha256, version } = await getReadableFile(
        db,
        signIn.studentId,
        params
      );
      return { url: signedUrlOf(settings, objectKey), sizeBytes, sha256, version };
    }
  );

  const published = { params: IdParams, response: { 200: PublishedBooklet } };

  app.put(
    '/back-office/booklets/:id',
    { schema: { ...published, summary: 'Publish a booklet', body: BookletInput } },
    ({ params, body }) => publishBooklet(db, params.id, body)
  );

  app.get(
    '/back-office/booklets/:id',
    { schema: { ...published, summary: "A booklet, with each format's text status" } },
    ({ params }) => getPublishedBooklet(db, params.id)
  );

  app.delete(
    '/back-office/booklets/:id',
    { schema: { summary: 'Delete a booklet', params: IdParams, response: NO_CONTENT } },
    async ({ params }, reply) => {
      await withdrawBooklet(db, params.id);
      reply.code(204);
    }
  );
}
