import { createStore, type StoreApi } from 'zustand/vanilla';

import { bestEffort, onAbort } from '@/lib/async';
import { createChore } from '@/lib/chore';
import { authConfig, endSignIn } from '@/services/auth.service';
import { createCredentials } from '@/services/credentials.service';
import { createKeychain, type SignIn } from '@/services/keychain.service';
import { signInAtInstitution, type SignInProblem } from '@/services/sign-in.service';
import { createShelf } from '@/services/storage.service';
import { me } from '@/services/student.service';
import { REFRESH_TOKEN_DAYS } from '@fernleaf/contract';

import type { Runtime } from './runtime';
import { eraseStudentScope, openStudentScope, type StudentScope } from './student-scope';

const REFRESH_TOKEN_MS = REFRESH_TOKEN_DAYS * 86_400_000;

export type SessionState =
  | { status: 'starting' | 'signed-out' | 'expired' }
  /** The phone's storage could not be read. That is no reason to sign anyone out. */
  | { status: 'unreadable' }
  | { status: 'signed-in'; scope: StudentScope };

export interface Session {
  store: StoreApi<SessionState>;
  /** Opens the stored sign-in, and works until the signal aborts. */
  start(signal: AbortSignal): void;
  resume(): Promise<void>;
  signIn(): Promise<SignInProblem | null>;
  signOut(choice: { keepDownloads: boolean }): Promise<void>;
}

export function createSession(runtime: Runtime): Session {
  const { device, http, connection, timing } = runtime;
  const store = createStore<SessionState>(() => ({ status: 'starting' }));
  const keychain = createKeychain(device.secureStorage);
  let stay = new AbortController();

  async function identifyDevice(): Promise<string> {
    const shelf = createShelf(device.storage);
    const known = await shelf.read('device-id');
    if (known) return known;
    // A fresh install. On iOS the keychain may still hold the sign-in of an earlier one.
    await keychain.end();
    const deviceId = device.system.randomId();
    await shelf.write('device-id', deviceId);
    return deviceId;
  }

  async function open(
    signIn: SignIn | null,
    deviceId: string,
    signal: AbortSignal
  ): Promise<SessionState> {
    if (!signIn) return { status: 'signed-out' };
    if (Date.now() > signIn.issuedAt + REFRESH_TOKEN_MS) return { status: 'expired' };
    const credentials = createCredentials(signIn, { http, keychain, signal, onEnded: expire });
    const { studentId } = signIn;
    return {
      status: 'signed-in',
      scope: await openStudentScope(runtime, { studentId, deviceId, credentials, signal }),
    };
  }

  async function resume(): Promise<void> {
    stay.abort();
    const own = (stay = new AbortController());
    try {
      const deviceId = await identifyDevice();
      const state = await open(await keychain.read(), deviceId, own.signal);
      if (own.signal.aborted) return;
      if (state.status === 'expired') expire();
      else store.setState(state, true);
    } catch {
      if (!own.signal.aborted) store.setState({ status: 'unreadable' }, true);
      own.abort();
    }
  }

  function leave(status: 'signed-out' | 'expired'): void {
    stay.abort();
    store.setState({ status }, true);
    bestEffort(device.push.clearDelivered());
    bestEffort(device.web.clearCookies());
  }

  /** Keeps all that the student has on the phone for their return. */
  function expire(): void {
    leave('expired');
    bestEffort(keychain.end());
  }

  async function tellServerOfSignOuts(): Promise<void> {
    for (const refreshToken of await keychain.listEnded()) {
      await endSignIn(http, refreshToken);
      await keychain.forgetEnded(refreshToken);
    }
  }

  return {
    store,
    resume,

    start(signal) {
      const farewells = createChore(tellServerOfSignOuts, timing.retryDelay, signal);
      onAbort(signal, store.subscribe(farewells.nudge));
      onAbort(signal, connection.onReturn(farewells.hurry));
      onAbort(signal, () => stay.abort());
      connection.watch(signal);
      void resume();
    },

    async signIn() {
      const result = await signInAtInstitution(http, device.signInSheet);
      if ('problem' in result) return result;
      try {
        await identifyDevice();
        await keychain.save(result.signIn);
      } catch {
        return { problem: 'storage' };
      }
      await resume();
      const state = store.getState();
      if (state.status !== 'signed-in') return { problem: 'storage' };
      state.scope.cache.put(me, result.student);
      state.scope.cache.put(authConfig, result.config);
      return null;
    },

    async signOut(choice) {
      const state = store.getState();
      if (state.status !== 'signed-in') return;
      // First, so that a renewal under way cannot store the sign-in again.
      stay.abort();
      try {
        await keychain.end().finally(() => eraseStudentScope(state.scope, choice));
      } finally {
        leave('signed-out');
      }
    },
  };
}
