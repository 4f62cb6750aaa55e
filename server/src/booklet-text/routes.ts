import { BookletFormatParams, BookletText } from '@fernleaf/contract/schemas';

import { getReadableFile } from '../booklets/queries';
import type { Context } from '../context';
import type { App } from '../http/app';

import { getText } from './queries';

export function bookletTextRoutes(app: App, { db }: Context): void {
  app.get(
    '/booklets/:id/text/:format',
    {
      schema: {
        summary: "A booklet's passages",
        params: BookletFormatParams,
        response: { 200: BookletText },
      },
    },
    async ({ signIn, params }) => {
      const { sha256 } = await getReadableFile(db, signIn.studentId, params);
      return getText(db, sha256);
    }
  );
}
