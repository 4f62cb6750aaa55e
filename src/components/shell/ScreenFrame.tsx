import { useHeaderHeight } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CrashGuard } from './CrashGuard';
import { OfflineBanner } from './OfflineBanner';

interface Props {
  /** The tab bar keeps clear of the home bar itself. */
  aboveTabBar?: boolean;
  children: ReactNode;
}

/** The navigators put this round every signed-in screen, so that none can forget a part of it. */
export function ScreenFrame({ aboveTabBar, children }: Props): ReactNode {
  const { left, right, bottom } = useSafeAreaInsets();
  const insets = {
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: aboveTabBar ? 0 : bottom,
  };
  return (
    <View style={[styles.fill, insets]}>
      {/* Padding on Android too: drawn edge to edge, its window no longer shrinks for the keyboard. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={useHeaderHeight()}
        style={styles.fill}
      >
        <OfflineBanner />
        <CrashGuard>{children}</CrashGuard>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
