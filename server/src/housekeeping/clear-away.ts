import { removeUnusedTexts } from '../booklet-text/queries';
import { releaseWithdrawnFiles } from '../booklets/publishing';
import type { Context } from '../context';
import { NOW } from '../database/expressions';
import { removeUnusedFiles } from '../files/removal';
import { removeAbandonedScratchFiles } from '../files/scratch';

const EXPIRING = ['signIns', 'refreshTokens', 'accessTokens', 'tickets'] as const;

export async function clearAway(context: Context): Promise<void> {
  const { db } = context;
  for (const table of EXPIRING) await db.deleteFrom(table).where('expiresAt', '<', NOW).execute();
  await releaseWithdrawnFiles(db);
  await removeUnusedFiles(context);
  await removeUnusedTexts(db);
  await removeAbandonedScratchFiles();
}
