import type { BookletViews } from './booklet-views';
import type { Databases } from './databases';
import type { Files } from './files';
import type { Network } from './network';
import type { Pickers } from './pickers';
import type { PushGateway } from './push';
import type { SignInSheet } from './sign-in-sheet';
import type { KeyValueStorage, SecureStorage } from './storage';
import type { System } from './system';
import type { Web } from './web';

/** All that the app needs from the phone. The entry point builds one and hands it to the root. */
export interface Device {
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  files: Files;
  databases: Databases;
  network: Network;
  push: PushGateway;
  signInSheet: SignInSheet;
  pickers: Pickers;
  system: System;
  web: Web;
  bookletViews: BookletViews;
}
