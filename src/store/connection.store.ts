import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Timing } from '@/constants/timing';
import type { Device } from '@/device/device';
import type { NetworkState } from '@/device/network';
import { bestEffort, onAbort } from '@/lib/async';
import type { Unsubscribe } from '@/lib/emitter';

export interface ConnectionState {
  /** False when the phone says so, or when the last call could not reach the server. */
  online: boolean;
  wifi: boolean;
  inForeground: boolean;
}

export interface Connection {
  store: StoreApi<ConnectionState>;
  watch(signal: AbortSignal): void;
  report(reachable: boolean): void;
  /** The connection is back, or the app has come to the front. */
  onReturn(listener: () => void): Unsubscribe;
}

export function createConnection(
  { network, system }: Device,
  timing: Timing,
  probe: () => Promise<unknown>
): Connection {
  const store = createStore<ConnectionState>(() => ({
    online: true,
    wifi: false,
    inForeground: true,
  }));

  function onNetwork({ connected, wifi }: NetworkState): void {
    store.setState({ online: connected, wifi });
  }

  function onForegroundChange(inForeground: boolean): void {
    store.setState({ inForeground });
    if (inForeground) bestEffort(network.read().then(onNetwork));
  }

  function probeIfOffline(): void {
    const { online, inForeground } = store.getState();
    if (!online && inForeground) bestEffort(probe());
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
    report(online) {
      if (online !== store.getState().online) store.setState({ online });
    },
    onReturn: listener =>
      store.subscribe((now, before) => {
        if ((now.online && !before.online) || (now.inForeground && !before.inForeground))
          listener();
      }),
  };
}
