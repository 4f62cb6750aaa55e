import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { NavigationTheme } from '@/components/shell/NavigationTheme';
import { Toasts } from '@/components/shell/Toasts';
import { useRuntime } from '@/hooks/useRuntime';

export default function RootLayout(): ReactNode {
  const isSignedIn = useStore(useRuntime().session.store, state => state.status === 'signed-in');
  return (
    <NavigationTheme>
      <Toasts>
        <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
          <Stack.Protected guard={isSignedIn}>
            <Stack.Screen name="(student)" />
          </Stack.Protected>
          <Stack.Protected guard={!isSignedIn}>
            <Stack.Screen name="(auth)/sign-in" />
          </Stack.Protected>
        </Stack>
      </Toasts>
    </NavigationTheme>
  );
}
