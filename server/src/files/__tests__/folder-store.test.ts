import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll } from 'vitest';

import { createFolderStore } from '../folder-store';

import { testFileStore } from './file-store-rules';

const folder = join(tmpdir(), `fernleaf-files-${randomUUID()}`);
afterAll(() => rm(folder, { recursive: true }));

testFileStore(() => createFolderStore(folder));
