import { access, constants, mkdir } from 'node:fs/promises';

import { codeOf } from '../error-code';
import { StartupError } from '../startup-error';

export async function requireWritableFolder(setting: string, folder: string): Promise<void> {
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await access(folder, constants.W_OK);
  } catch (error) {
    throw new StartupError(
      `${setting} must be a folder that the server can write to (${codeOf(error)}).`
    );
  }
}
