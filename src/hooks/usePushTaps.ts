import { router } from 'expo-router';
import { useEffect } from 'react';

import { routes } from '@/lib/routes';
import type { PushTarget } from '@fernleaf/contract';

import { useRuntime } from './useRuntime';

function open(data: unknown): void {
  const { kind, id }: Partial<Record<keyof PushTarget, unknown>> = data ?? {};
  if (typeof id !== 'string') return;
  if (kind === 'mail') router.navigate(routes.thread(id));
  if (kind === 'news') router.navigate(routes.newsItem(id));
  if (kind === 'grade') {
    if (router.canDismiss()) router.dismissAll();
    router.navigate(routes.grade(id));
  }
}

/** Used under the signed-in routes only: the gateway holds a tap back until then. */
export function usePushTaps(): void {
  const { push } = useRuntime().device;
  useEffect(() => push.onOpen(({ data }) => open(data)), [push]);
}
