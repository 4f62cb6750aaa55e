import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import {
  FlatList,
  type FlatListProps,
  RefreshControl,
  type RefreshControlProps,
  ScrollView,
  StyleSheet,
} from 'react-native';

import { space, useColors } from '@/theme';

interface Refreshable {
  /** Turns on pull to refresh. */
  refresh?(): Promise<unknown>;
}

function usePullToRefresh(
  refresh: Refreshable['refresh']
): ReactElement<RefreshControlProps> | undefined {
  const { primary } = useColors();
  const [isPulled, setPulled] = useState(false);
  if (!refresh) return undefined;
  const pull = (): void => {
    setPulled(true);
    void refresh().finally(() => setPulled(false));
  };
  return (
    <RefreshControl refreshing={isPulled} onRefresh={pull} tintColor={primary} colors={[primary]} />
  );
}

/** A screen's scrolling body, for content of a fixed length. */
export function Page({ refresh, children }: Refreshable & { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshControl={usePullToRefresh(refresh)}
    >
      {children}
    </ScrollView>
  );
}

interface ListProps<T> extends Refreshable, FlatListProps<T> {
  ref?: Ref<FlatList<T>>;
}

/** A screen's scrolling body, for lists of any length: it draws only what is near the screen. */
export function PageList<T>({ refresh, ...list }: ListProps<T>): ReactNode {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      windowSize={7}
      contentContainerStyle={styles.content}
      refreshControl={usePullToRefresh(refresh)}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, padding: space.lg },
});
