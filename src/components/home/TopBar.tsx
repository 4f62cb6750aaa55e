import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Mark } from '@/components/shell/Mark';
import { Button, IconButton, Row, Text } from '@/components/ui';

const WIDTH_FOR_A_LABEL = 360;

export function Brand(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row>
      <Mark size={40} />
      <Text variant="headline" role="heading" maxFontSizeMultiplier={1.5}>
        {t('common.appName')}
      </Text>
    </Row>
  );
}

export function WebCampusButton(): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const Control = width / fontScale >= WIDTH_FOR_A_LABEL ? Button : IconButton;
  return (
    <Control
      icon="globe"
      tone="primary"
      label={t('webCampus.title')}
      onPress={() => router.navigate('/web-campus')}
    />
  );
}
