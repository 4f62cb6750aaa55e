import { expect } from 'vitest';
import WebSocket from 'ws';

import { createRuntime } from '@/store/runtime';
import { createSession } from '@/store/session.store';

import { createPhone } from './phone/phone';

globalThis.WebSocket = WebSocket;

/** The app's stores with no screens, signed in as a new student. */
export async function startHeadlessApp(campus, timing = {}) {
  const student = await campus.staff.addStudent();
  const phone = await createPhone({
    serverUrl: campus.url,
    institutionUrl: campus.institution.url,
  });
  Object.assign(phone, { account: student.authId, timing: { ...phone.timing, ...timing } });
  let running = new AbortController();
  let session;

  async function restart() {
    running.abort();
    running = new AbortController();
    session = createSession(createRuntime(phone.setup()));
    session.start(running.signal);
    await expect.poll(() => session.store.getState().status, { interval: 2 }).not.toBe('starting');
  }

  await restart();
  await session.signIn();

  return {
    student,
    phone,
    restart,
    session: () => session,
    status: () => session.store.getState().status,
    scope: () => session.store.getState().scope,
    stop() {
      running.abort();
      phone.discard();
    },
  };
}
