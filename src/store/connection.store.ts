import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Timing } from '@/constants/timing';
import type { Device } from '@/device/device';
import type { NetworkState } from '@/device/network';
import { bestEffort, onAbort } from '@/lib/async';
import type { Unsubscribe } from '@/lib/emitter';

export interface ConnectionState {
  /** False when the phone says so, or when the server cannot be reached. */
  online: boolean;
  /** The phone's own word alone. */
  connected: boolean;
  wifi: boolean;
  inForeground: boolean;
}

export interface Connection {
  store: StoreApi<ConnectionState>;
  watch(signal: AbortSignal): void;
  noteAnswer(): void;
  /** Asks whether the server is there, and goes online or offline by the outcome. */
  check(): Promise<boolean>;
  /** The connection is back, or the app has come to the front. */
  onReturn(listener: () => void): Unsubscribe;
}

export function createConnection(
  { network, system }: Device,
  timing: Timing,
  probe: () => Promise<boolean>
): Connection {
  const store = createStore<ConnectionState>(() => ({
    online: true,
    connected: true,
    wifi: false,
    inForeground: true,
  }));
  let checking: Promise<boolean> | null = null;
  let answers = 0;

  function onNetwork({ connected, wifi }: NetworkState): void {
    store.setState({ online: connected, connected, wifi });
  }

  function onForegroundChange(inForeground: boolean): void {
    store.setState({ inForeground });
    if (inForeground) bestEffort(network.read().then(onNetwork));
  }

  function setOnline(online: boolean): void {
    if (online !== store.getState().online) store.setState({ online });
  }

  function check(): Promise<boolean> {
    const answersBefore = answers;
    checking ??= probe().then(isUp => {
      checking = null;
      // Another call may have got through while this one was failing.
      setOnline(isUp || answers > answersBefore);
      return isUp;
    });
    return checking;
  }

  function probeIfOffline(): void {
    const { online, inForeground } = store.getState();
    if (!online && inForeground) void check();
  }

  return {
    store,
    watch(signal) {
      bestEffort(network.read().then(onNetwork));
      onAbort(signal, network.onChange(onNetwork));
      onAbort(signal, system.onForegroundChange(onForegroundChange));
      const timer = setInterval(probeIfOffline, timing.pollInterval);
      onAbort(signal, () => clearInterval(timer));
    },
    check,
    noteAnswer() {
      answers += 1;
      setOnline(true);
    },
    onReturn: listener =>
      store.subscribe((now, before) => {
        if ((now.online && !before.online) || (now.inForeground && !before.inForeground))
          listener();
      }),
  };
}
