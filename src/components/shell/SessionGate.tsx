import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Column, EmptyState } from '@/components/ui';
import { useRuntime } from '@/hooks/useRuntime';
import { useColors } from '@/theme';

/** Holds the routes back, behind the splash screen, until the stored sign-in has been read. */
export function SessionGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { page } = useColors();
  const { session } = useRuntime();
  const status = useStore(session.store, state => state.status);

  useEffect(() => {
    if (status !== 'starting') hideSplashScreen();
  }, [status]);

  if (status === 'starting') return null;
  if (status !== 'unreadable') return children;
  return (
    <Column fill style={{ backgroundColor: page }}>
      <EmptyState
        icon="alert-circle"
        tone="warning"
        title={t('failure.crash.title')}
        line={t('signIn.unreadable')}
        action={{ label: t('common.retry'), onPress: session.resume }}
      />
    </Column>
  );
}
