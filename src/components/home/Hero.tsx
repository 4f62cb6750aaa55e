import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { Button, Card, Column, Row, Text } from '@/components/ui';
import { useContinueReading } from '@/hooks/useContinueReading';
import { usePlaceLabel } from '@/hooks/usePlaceLabel';
import { useStudent } from '@/hooks/useStudent';
import { routes } from '@/lib/routes';
import { radius, space, themed } from '@/theme';

function partOfDay(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour >= 4 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

function NextStep(): ReactNode {
  const { t } = useTranslation();
  const labelOf = usePlaceLabel();
  const reading = useContinueReading();
  if (!reading) {
    return (
      <>
        <Text color="onHeroSoft">{t('home.startLine')}</Text>
        <Row>
          <Button
            tone="onHero"
            icon="library"
            label={t('home.start')}
            onPress={() => router.navigate('/courses')}
          />
        </Row>
      </>
    );
  }
  const { copy, position } = reading;
  return (
    <>
      <Column>
        <Text variant="strong" color="onHero" numberOfLines={2}>
          {copy.title}
        </Text>
        {position && (
          <Text variant="detail" color="onHeroSoft" numberOfLines={1}>
            {labelOf(position)}
          </Text>
        )}
      </Column>
      <Row>
        <Button
          tone="onHero"
          icon="book"
          label={t('home.continue')}
          onPress={() => router.navigate(routes.reader(copy.bookletId, copy.format))}
        />
      </Row>
    </>
  );
}

export function Hero(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const student = useStudent().data;
  return (
    <Card style={styles.hero}>
      <Image aria-hidden source={require('../../../assets/leaf.png')} style={styles.leaf} />
      <Column accessible role="heading">
        <Text color="onHeroSoft">{t(`home.${partOfDay(new Date().getHours())}`)}</Text>
        <Text variant="display" color="onHero">
          {student?.displayName}
        </Text>
      </Column>
      <NextStep />
    </Card>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    hero: { padding: space.xl, borderRadius: radius.hero, backgroundColor: colors.hero },
    leaf: {
      position: 'absolute',
      top: space.lg,
      right: space.lg,
      width: 96,
      height: 96,
      opacity: 0.1,
    },
  })
);
