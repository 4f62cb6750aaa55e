import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';

export function useOnline(): boolean {
  return useStore(useRuntime().connection.store, state => state.online);
}
