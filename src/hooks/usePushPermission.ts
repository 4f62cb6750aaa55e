import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { PushPermission } from '@/device/push';

import { useStudentScope } from './useStudentScope';
import { useToast } from './useToast';

export function usePushPermission(): {
  permission: PushPermission | null;
  ask(): void;
  openSettings(): void;
} {
  const { t } = useTranslation();
  const { device, push } = useStudentScope();
  const toast = useToast();
  const explain = (): void => toast(t('common.cannotOpen'));
  return {
    permission: useStore(push.store, state => state.permission),
    ask: () => push.askPermission().catch(explain),
    openSettings: () => device.system.openSettings().catch(explain),
  };
}
