import { createContext, useContext } from 'react';

import type { Runtime } from '@/store/runtime';
import type { Session } from '@/store/session.store';

export type RunningApp = Runtime & { session: Session };

export const RuntimeContext = createContext<RunningApp | null>(null);

export function useRuntime(): RunningApp {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime needs the Root above it');
  return runtime;
}
