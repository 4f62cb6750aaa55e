import type { PushGateway, PushMessage, PushPermission } from '@/device/push';
import { createEmitter } from '@/lib/emitter';

import type { RelayedPush } from '../institution/relayed-push';

export interface ShownPush {
  title: string;
  message: string;
  tap(): void;
}

export interface ScriptedPush extends PushGateway {
  /** Fetches from the stand-in relay what the server has sent to this device since the last call. */
  collect(): Promise<ShownPush[]>;
}

export function createScriptedPush(institutionUrl: string | undefined): ScriptedPush {
  const token = `scripted-${Math.random().toString(36).slice(2)}`;
  const received = createEmitter<PushMessage>();
  let permission: PushPermission = 'undecided';
  let collected = 0;
  let onOpen: ((message: PushMessage) => void) | null = null;
  const unheardTaps: PushMessage[] = [];

  function show({ title, message, data }: RelayedPush): ShownPush {
    const push = { id: String(++collected), data: data.body };
    received.emit(push);
    return { title, message, tap: () => (onOpen ? onOpen(push) : void unheardTaps.push(push)) };
  }

  return {
    permission: async () => permission,
    requestPermission: async () => (permission = 'granted'),
    register: async () => ({ token, platform: 'ios' }),
    // Its token never changes, and what it shows does not stay on the phone.
    onTokenChange: () => () => {},
    clearDelivered: async () => {},
    onReceive: received.on,
    onOpen(listener) {
      onOpen = listener;
      for (const push of unheardTaps.splice(0)) listener(push);
      return () => (onOpen = null);
    },
    async collect() {
      const response = await fetch(`${institutionUrl}/relay/pushes/${token}`);
      const pushes = (await response.json()) as RelayedPush[];
      return pushes.slice(collected).map(show);
    },
  };
}

/** A gateway that keeps looking for pushes, and presents each one. */
export function pollForPushes(present: (push: ShownPush) => void): PushGateway {
  const gateway = createScriptedPush(process.env.EXPO_PUBLIC_INSTITUTION_URL);
  setInterval(async () => {
    const pushes = await gateway.collect().catch(() => []);
    pushes.forEach(present);
  }, 2_000);
  return gateway;
}
