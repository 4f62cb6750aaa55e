import * as ExpoNetwork from 'expo-network';

import type { Network, NetworkState } from '../network';

/** Android reports a moment of "offline" as it hands over between Wi-Fi and mobile data. */
const HANDOVER_MS = 1_000;

function toState({ isConnected, type }: ExpoNetwork.NetworkState): NetworkState {
  const { WIFI, ETHERNET } = ExpoNetwork.NetworkStateType;
  return { connected: isConnected !== false, wifi: type === WIFI || type === ETHERNET };
}

export const network: Network = {
  read: async () => toState(await ExpoNetwork.getNetworkStateAsync()),

  onChange(listener) {
    let doubt: ReturnType<typeof setTimeout> | undefined;
    const subscription = ExpoNetwork.addNetworkStateListener(event => {
      clearTimeout(doubt);
      const state = toState(event);
      if (state.connected) listener(state);
      else
        doubt = setTimeout(() => network.read().then(listener, () => listener(state)), HANDOVER_MS);
    });
    return () => {
      clearTimeout(doubt);
      subscription.remove();
    };
  },
};
