import { APP_REDIRECT_URI } from '@fernleaf/contract';

import { createLanguageModel, type LanguageModel } from './assistant/model/language-model';
import { createSignInService, type SignInService } from './auth/sign-in-service';
import type { FileStore } from './files/file-store';
import { createFolderStore } from './files/folder-store';
import { createS3Store } from './files/s3-store';
import type { App } from './http/app';
import { createPushRelay, type PushRelay } from './push/relay';
import type { Settings } from './settings';
import { TIMING, type Timing } from './timing';

/** What the server talks to besides its database. The entry point hands these in. */
export interface Parts {
  fileStore: FileStore;
  signInService: SignInService;
  pushRelay: PushRelay;
  languageModel: LanguageModel | null;
  logStream: { write(line: string): void };
  timing: Timing;
  /** Adds hooks or plugins ahead of the routes. */
  extend?(app: App): Promise<void>;
}

export function createParts(settings: Settings): Parts {
  const { FILES_DIR, ASSISTANT_MODEL_URL: url, ASSISTANT_MODEL: model } = settings;
  return {
    fileStore: FILES_DIR ? createFolderStore(FILES_DIR) : createS3Store(settings),
    signInService: createSignInService(settings, { redirectUris: [APP_REDIRECT_URI] }),
    pushRelay: createPushRelay(settings.PUSH_RELAY_URL, TIMING.relayTimeout),
    languageModel: url ? createLanguageModel({ url, model, timeoutMs: TIMING.modelTimeout }) : null,
    logStream: process.stdout,
    timing: TIMING,
  };
}
