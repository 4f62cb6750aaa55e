import type { Unsubscribe } from '@/lib/emitter';

export interface NetworkState {
  connected: boolean;
  wifi: boolean;
}

export interface Network {
  read(): Promise<NetworkState>;
  onChange(listener: (state: NetworkState) => void): Unsubscribe;
}
