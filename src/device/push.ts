import type { Unsubscribe } from '@/lib/emitter';
import type { PushToken } from '@fernleaf/contract';

/** `denied` means that only the system settings can still allow notifications. */
export type PushPermission = 'granted' | 'undecided' | 'denied';

export interface PushMessage {
  id: string;
  /** The push's `data.body`, unchecked. */
  data: unknown;
}

export interface PushGateway {
  permission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** The device's own token. Rejects, or never settles, where the phone cannot get one. */
  register(): Promise<PushToken>;
  onTokenChange(listener: (token: PushToken) => void): Unsubscribe;
  /** Pushes that arrive while the app is in front. */
  onReceive(listener: (message: PushMessage) => void): Unsubscribe;
  /** Each tap is delivered once. One from before anybody listened goes to the next listener. */
  onOpen(listener: (message: PushMessage) => void): Unsubscribe;
  clearDelivered(): Promise<void>;
}
