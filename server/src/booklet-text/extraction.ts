import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import type { Context } from '../context';
import { findFile } from '../files/queries';
import { withScratchFile } from '../files/scratch';
import type { Jobs } from '../jobs/queue';

import { getText, saveText } from './queries';

export async function extractText(
  { db, fileStore, bookletParser }: Context,
  { format, objectKey }: Jobs['extractText']
): Promise<void> {
  const file = await findFile(db, objectKey);
  if (!file || (await getText(db, file.sha256)).status !== 'pending') return;

  const { status, passages } = await withScratchFile(async path => {
    await pipeline(await fileStore.read(objectKey), createWriteStream(path));
    return bookletParser.extractText(format, path);
  });
  await saveText(db, { sha256: file.sha256, status, items: passages });
}
