import { router } from 'expo-router';
import { type BottomTabNavigationOptions, Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Brand, WebCampusButton } from '@/components/home/TopBar';
import { ScreenFrame } from '@/components/shell/ScreenFrame';
import { Button, Icon, type IconName } from '@/components/ui';
import { useUnreadCount } from '@/hooks/useMail';
import { space, themed, typography, useColors } from '@/theme';

const BAR_HEIGHT = 64;

export default function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const barHeight = BAR_HEIGHT + Math.max(0, fontScale - 1) * typography.caption.lineHeight;
  const unread = useUnreadCount();

  function tab(title: string, icon: IconName): BottomTabNavigationOptions {
    return {
      title,
      tabBarAccessibilityLabel: title,
      tabBarIcon: ({ focused }) => (
        <Icon name={icon} size={24} color={focused ? 'primary' : 'textMuted'} />
      ),
    };
  }

  return (
    <Tabs
      screenLayout={({ children }) => <ScreenFrame aboveTabBar>{children}</ScreenFrame>}
      screenOptions={{
        headerStyle: { height: barHeight + insets.top },
        headerTitleAlign: 'left',
        headerTitleStyle: typography.headline,
        headerRightContainerStyle: styles.headerEnd,
        tabBarStyle: [styles.tabBar, { height: barHeight + insets.bottom }],
        tabBarLabelStyle: styles.tabLabel,
        tabBarBadgeStyle: styles.badge,
        tabBarInactiveTintColor: colors.textMuted,
      }}
    >
      <Tabs.Screen
        name="index"
        options={{
          ...tab(t('tabs.home'), 'home'),
          headerTitle: () => <Brand />,
          headerRight: () => <WebCampusButton />,
        }}
      />
      <Tabs.Screen name="courses" options={tab(t('tabs.courses'), 'library')} />
      <Tabs.Screen name="grades" options={tab(t('tabs.grades'), 'ribbon')} />
      <Tabs.Screen
        name="mail"
        options={{
          ...tab(t('tabs.mail'), 'mail'),
          ...(unread && {
            tabBarBadge: unread,
            tabBarAccessibilityLabel: `${t('tabs.mail')}, ${t('mail.unread', { count: unread })}`,
          }),
          headerRight: () => (
            <Button
              icon="create"
              label={t('mail.new')}
              onPress={() => router.navigate('/compose')}
            />
          ),
        }}
      />
      <Tabs.Screen name="more" options={tab(t('tabs.more'), 'grid')} />
    </Tabs>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    headerEnd: { paddingRight: space.lg },
    tabBar: { paddingTop: space.xs },
    tabLabel: { ...typography.caption, fontWeight: '600' },
    badge: { color: colors.card, backgroundColor: colors.warning, fontWeight: '700' },
  })
);
