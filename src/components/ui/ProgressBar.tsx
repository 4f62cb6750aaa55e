import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, themed } from '@/theme';

import { Row } from './Layout';
import { Text } from './Text';

export function ProgressBar({
  percent,
  withFigure,
}: {
  percent: number;
  withFigure?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row>
      <View
        role="progressbar"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      {withFigure && (
        <Text variant="label" color="primary">
          {t('common.percent', { percent })}
        </Text>
      )}
    </Row>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    track: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.hairline },
    fill: { height: 6, borderRadius: radius.pill, backgroundColor: colors.primary },
  })
);
