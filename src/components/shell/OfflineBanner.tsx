import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Icon, Row, Text } from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import { useOnline } from '@/hooks/useOnline';
import { useStudentScope } from '@/hooks/useStudentScope';
import { space, themed } from '@/theme';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formats = useFormats();
  const isOnline = useOnline();
  const updatedAt = useStore(useStudentScope().cache.store, state =>
    isOnline ? null : state.updatedAt
  );
  if (isOnline) return null;

  const time = updatedAt && formats.moment(new Date(updatedAt).toISOString());
  return (
    <Row gap="sm" style={styles.banner}>
      <Icon name="cloud-offline" color="warning" size={16} />
      <Text variant="label" color="warning">
        {time ? t('common.offlineSince', { time }) : t('common.offline')}
      </Text>
    </Row>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    banner: {
      justifyContent: 'center',
      paddingHorizontal: space.lg,
      paddingVertical: space.sm,
      backgroundColor: colors.warningTint,
    },
  })
);
