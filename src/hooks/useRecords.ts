import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Records } from '@/store/records.store';

export function useRecords<T>({ store }: Records<T>): T[] {
  const records = useStore(store);
  return useMemo(() => [...records.values()], [records]);
}
