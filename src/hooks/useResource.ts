import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { Failure } from '@/services/api-error';
import type { Resource } from '@/services/resource';
import { entryOf } from '@/store/cache.store';

import { useStudentScope } from './useStudentScope';

export interface Reading<T> {
  data: T | undefined;
  /** Why there is no data. While there is neither, it is loading. */
  failure: Failure | undefined;
  /** Resolves with whether the server answered. */
  refresh(): Promise<boolean>;
}

export async function refreshAll(...readings: Reading<unknown>[]): Promise<boolean> {
  const answered = await Promise.all(readings.map(({ refresh }) => refresh()));
  return !answered.includes(false);
}

/** The stored copy alone, for parts of a screen that need not ask the server themselves. */
export function useCached<T>(resource: Resource<T>): T | undefined {
  return useStore(useStudentScope().cache.store, ({ entries }) => entryOf(entries, resource)?.data);
}

/** Shows the stored copy at once, and keeps it current while the screen has the focus. */
export function useResource<T>(resource: Resource<T>): Reading<T> {
  const { cache } = useStudentScope();
  const { path, expendable } = resource;
  const data = useCached(resource);
  const failure = useStore(cache.store, ({ entries }) => {
    const entry = entries.get(path);
    return entry?.data ? undefined : entry?.failure;
  });

  useFocusEffect(
    useCallback(() => {
      void cache.refresh({ path, expendable });
      return cache.watch({ path, expendable });
    }, [cache, path, expendable])
  );
  return { data, failure, refresh: () => cache.refresh(resource) };
}
