import { randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { TIMING } from '@/constants/timing';
import { createEmitter } from '@/lib/emitter';

import { createScriptedPush } from '../../../dev/stand-ins/scripted-push';
import { startFaultProxy } from '../fault-proxy';
import { authorize } from '../sign-in';

import { createDatabases } from './databases';
import { createFiles } from './files';
import { createSecureStorage, createStorage } from './storage';

// Each of a student's stores listens to one abort signal, and Node warns from the eleventh on.
setMaxListeners(100);

const QUICK = {
  retryDelay: 50,
  changeDelay: 20,
  pollInterval: 200,
  firstReconnectDelay: 100,
  longestReconnectDelay: 400,
};

/** A phone with no screen. What it stores outlasts any number of launches of the app. */
export async function createPhone({ serverUrl, institutionUrl }) {
  const folder = mkdtempSync(join(tmpdir(), 'fernleaf-phone-'));
  const connection = await startFaultProxy(serverUrl);
  const networkChanges = createEmitter();
  const foregroundChanges = createEmitter();
  let network = { connected: true, wifi: true };
  let picked = null;

  const device = {
    storage: createStorage(),
    secureStorage: createSecureStorage(),
    files: createFiles(folder, url => url.replace(serverUrl, connection.url)),
    databases: createDatabases(folder),
    network: { read: async () => network, onChange: networkChanges.on },
    push: createScriptedPush(institutionUrl),
    signInSheet: { open: config => authorize(config, phone.account) },
    pickers: { pickDocument: async () => picked, pickPhoto: async () => picked },
    web: { clearCookies: async () => void (phone.cookie = '') },
    system: {
      randomId: randomUUID,
      languages: () => [phone.language],
      timeZone: () => phone.timeZone,
      isScreenReaderOn: async () => phone.hasScreenReader,
      onForegroundChange: foregroundChanges.on,
      openUrl: async url => void phone.outside.push(url),
      openSettings: async () => void phone.outside.push('settings'),
      shareText: async text => void phone.outside.push(text),
      buzz: () => void (phone.buzzes += 1),
    },
  };

  const phone = {
    device,
    connection,
    timing: { ...TIMING, ...QUICK },
    /** Whoever the institution's page is told is signing in. */
    account: '',
    language: 'en',
    timeZone: 'Europe/Berlin',
    hasScreenReader: false,
    cookie: '',
    buzzes: 0,
    /** All that the app has handed to other apps. */
    outside: [],

    setup: () => ({ device, apiUrl: connection.url, timing: phone.timing }),
    setForeground: foregroundChanges.emit,
    setNetwork(kind: 'wifi' | 'mobile' | 'none') {
      network = { connected: kind !== 'none', wifi: kind === 'wifi' };
      connection.heal();
      if (kind === 'none') {
        connection.fail(/./, 'unreachable');
        connection.cutConnections();
      }
      networkChanges.emit(network);
    },
    willPick(name, content) {
      picked = { name, uri: join(folder, randomUUID()) };
      writeFileSync(picked.uri, content);
    },
    discard() {
      connection.stop();
      rmSync(folder, { recursive: true, force: true });
    },
  };
  return phone;
}
