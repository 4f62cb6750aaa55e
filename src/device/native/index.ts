import type { Device } from '../device';

import { bookletViews } from './booklets';
import { databases } from './databases';
import { files } from './files';
import { network } from './network';
import { pickers } from './pickers';
import { createPushGateway } from './push';
import { signInSheet } from './sign-in-sheet';
import { secureStorage, storage } from './storage';
import { system } from './system';
import { web } from './web';

export function createDevice(): Device {
  return {
    storage,
    secureStorage,
    files,
    databases,
    network,
    push: createPushGateway(),
    signInSheet,
    pickers,
    system,
    web,
    bookletViews,
  };
}
