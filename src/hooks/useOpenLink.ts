import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { isSafeLink } from '@/lib/links';

import { useRuntime } from './useRuntime';
import { useToast } from './useToast';

/** Opens http, https and mailto links outside the app, and ignores all others. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  const { system } = useRuntime().device;
  const toast = useToast();
  return useCallback(
    url => {
      if (isSafeLink(url)) system.openUrl(url).catch(() => toast(t('common.cannotOpen')));
    },
    [system, t, toast]
  );
}
