import type { Timing } from '@/constants/timing';
import type { Device } from '@/device/device';
import { type Api, createHttp, isServerUp } from '@/services/http';
import { type AppLanguage, LANGUAGES } from '@fernleaf/contract';

import { type Connection, createConnection } from './connection.store';

export interface Setup {
  device: Device;
  apiUrl: string;
  timing: Timing;
}

/** What the app has whether or not anyone is signed in. */
export interface Runtime extends Setup {
  language: AppLanguage;
  connection: Connection;
  /** Calls the server with no token. */
  http: Api;
}

function chooseLanguage(wanted: string[]): AppLanguage {
  return wanted.flatMap(code => LANGUAGES.filter(language => language === code))[0] ?? 'en';
}

export function createRuntime({ device, timing, ...setup }: Setup): Runtime {
  const apiUrl = setup.apiUrl.replace(/\/$/, '');
  const connection = createConnection(device, timing, () =>
    isServerUp(apiUrl, timing.writeTimeout)
  );
  const http = createHttp({
    baseUrl: apiUrl,
    files: device.files,
    timing,
    onAnswer: connection.noteAnswer,
    checkConnection: connection.check,
  });
  return {
    device,
    apiUrl,
    timing,
    connection,
    http,
    language: chooseLanguage(device.system.languages()),
  };
}
