import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useColors } from '@/theme';

/** Lies over the middle of its parent, and lets touches through. */
export function Spinner(): ReactNode {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      size="large"
      aria-label={t('common.loading')}
      color={useColors().primary}
      style={styles.overlay}
    />
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
