import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveAnnouncements } from '@/hooks/useLiveAnnouncements';
import { usePushTaps } from '@/hooks/usePushTaps';
import { typography, useColors } from '@/theme';

import { ScreenFrame } from './ScreenFrame';

export function StudentStack(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { fontSize, fontWeight } = typography.title;
  usePushTaps();
  useLiveAnnouncements();

  return (
    <Stack
      screenLayout={({ route, children }) =>
        route.name === '(tabs)' ? children : <ScreenFrame>{children}</ScreenFrame>
      }
      screenOptions={{
        title: '',
        headerTintColor: colors.text,
        headerTitleStyle: { fontSize, fontWeight },
        headerBackButtonDisplayMode: 'minimal',
      }}
    >
      <Stack.Screen name="(tabs)" options={{ headerShown: false, title: t('common.appName') }} />
      <Stack.Screen
        name="course/[id]/index"
        options={{
          title: t('courses.course'),
          headerStyle: { backgroundColor: colors.hero },
          headerTintColor: colors.onHero,
          headerShadowVisible: false,
        }}
      />
      <Stack.Screen name="course/[id]/assistant" options={{ title: t('assistant.title') }} />
      <Stack.Screen name="course/[id]/notes" options={{ title: t('notes.short') }} />
      <Stack.Screen name="course/[id]/target" options={{ title: t('target.title') }} />
      <Stack.Screen name="compose" options={{ title: t('compose.title') }} />
      <Stack.Screen name="search" options={{ title: t('search.title') }} />
      <Stack.Screen name="downloads" options={{ title: t('downloads.title') }} />
      <Stack.Screen name="news/index" options={{ title: t('news.title') }} />
      <Stack.Screen name="news/[id]" options={{ title: t('news.title') }} />
      <Stack.Screen name="faq" options={{ title: t('faq.title') }} />
      <Stack.Screen name="notifications" options={{ title: t('notifications.title') }} />
      <Stack.Screen name="web-campus" options={{ title: t('webCampus.title') }} />
    </Stack>
  );
}
