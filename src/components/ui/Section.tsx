import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '@/theme';

import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  onSeeAll?(): void;
  children?: ReactNode;
}

export function Section({ title, onSeeAll, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Column>
      <Row style={styles.heading}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        {onSeeAll && (
          <Touchable
            role="link"
            aria-label={`${t('common.seeAll')}: ${title}`}
            onPress={onSeeAll}
            style={styles.link}
          >
            <Text variant="strong" color="primary">
              {t('common.seeAll')}
            </Text>
          </Touchable>
        )}
      </Row>
      <Column gap="md">{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TOUCH_TARGET, justifyContent: 'space-between' },
  link: { alignItems: 'flex-end' },
});
