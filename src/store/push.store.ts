import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PushPermission } from '@/device/push';
import { bestEffort, onAbort } from '@/lib/async';
import { me, registerPushToken, saveSettings } from '@/services/student.service';
import type { PushToken } from '@fernleaf/contract';

import type { StudentCore } from './student-core';

export interface Push {
  /** Null until the phone has answered. */
  store: StoreApi<{ permission: PushPermission | null }>;
  askPermission(): Promise<void>;
}

/** Quiet hours go by the student's own clock, so they follow the phone into a new time zone. */
async function followTimeZone({ api, cache, device }: StudentCore): Promise<void> {
  const timeZone = device.system.timeZone();
  const quietHours = (await cache.refresh(me)) && cache.get(me)?.quietHours;
  if (!quietHours || quietHours.timeZone === timeZone) return;
  cache.put(me, await saveSettings(api, { quietHours: { ...quietHours, timeZone } }));
}

export function startPush(core: StudentCore): Push {
  const { api, chore, connection, device, language, signal } = core;
  const store: Push['store'] = createStore<{ permission: PushPermission | null }>(() => ({
    permission: null,
  }));
  let token: PushToken | null = null;
  let registered: PushToken | null = null;

  async function tellServer(): Promise<void> {
    const latest = token;
    if (!latest || latest === registered) return;
    await registerPushToken(api, { ...latest, language });
    registered = latest;
  }
  const registering = chore(tellServer);

  function onToken(latest: PushToken): void {
    if (latest.token === token?.token) return;
    token = latest;
    registering.nudge();
  }

  function onPermission(permission: PushPermission): void {
    store.setState({ permission });
    // A build with no push credentials gets no token, and works without.
    if (permission === 'granted' && !token) bestEffort(device.push.register().then(onToken));
  }

  function check(): void {
    bestEffort(device.push.permission().then(onPermission));
    bestEffort(followTimeZone(core));
  }

  onAbort(signal, device.push.onTokenChange(onToken));
  onAbort(signal, connection.onReturn(check));
  check();
  return { store, askPermission: () => device.push.requestPermission().then(onPermission) };
}
