import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  type FlatListProps,
  RefreshControl,
  type RefreshControlProps,
  ScrollView,
  StyleSheet,
} from 'react-native';

import { useToast } from '@/hooks/useToast';
import { space, useColors } from '@/theme';

interface Refreshable {
  /** Turns on pull to refresh. */
  refresh?(): Promise<boolean>;
}

function usePullToRefresh(
  refresh: Refreshable['refresh']
): ReactElement<RefreshControlProps> | undefined {
  const { t } = useTranslation();
  const toast = useToast();
  const { primary } = useColors();
  const [isPulled, setPulled] = useState(false);
  if (!refresh) return undefined;
  const pull = async (): Promise<void> => {
    setPulled(true);
    if (!(await refresh())) toast(t('common.notRefreshed'));
    setPulled(false);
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
      style={styles.body}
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
      style={styles.body}
      // Android would detach a row that the keyboard covers, and with it that row's open sheet.
      removeClippedSubviews={false}
      contentContainerStyle={styles.content}
      refreshControl={usePullToRefresh(refresh)}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { flexGrow: 1, gap: space.md, padding: space.lg },
});
