import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';

import { Column, Row, Text } from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import { useColors } from '@/theme';
import { MAX_GRADE, MIN_GRADE } from '@fernleaf/contract';

const HEIGHT = 150;
const MARGIN = 8;
const STEPS = Array.from({ length: MAX_GRADE - MIN_GRADE + 1 }, (_, index) => MIN_GRADE + index);

interface Props {
  /** Oldest first. */
  points: { grade: number; gradedAt: string }[];
  target: number | null;
}

export function GradeChart({ points, target }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const formats = useFormats();
  const [width, setWidth] = useState(0);

  const x = (index: number): number =>
    MARGIN + (width - 2 * MARGIN) * (points.length > 1 ? index / (points.length - 1) : 0.5);
  const y = (grade: number): number =>
    MARGIN + ((HEIGHT - 2 * MARGIN) * (MAX_GRADE - grade)) / (MAX_GRADE - MIN_GRADE);
  const across = (grade: number): object => ({ x1: 0, x2: width, y1: y(grade), y2: y(grade) });
  const dates = new Set(
    [...points.slice(0, 1), ...points.slice(-1)].map(({ gradedAt }) => formats.date(gradedAt))
  );
  const grades = points.map(({ grade }) => formats.grade(grade)).join('; ');

  return (
    <Column gap="xs" accessible role="img" aria-label={t('target.chart', { grades })}>
      <Row gap="sm">
        <View style={styles.scale}>
          {STEPS.map(step => (
            <Text key={step} variant="caption" color="textMuted" allowFontScaling={false}>
              {step}
            </Text>
          ))}
        </View>
        <Column fill onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          <Svg width={width} height={HEIGHT}>
            {STEPS.map(step => (
              <Line key={step} {...across(step)} stroke={colors.hairline} />
            ))}
            {target !== null && (
              <Line
                {...across(target)}
                stroke={colors.accent}
                strokeWidth={2}
                strokeDasharray="6 4"
              />
            )}
            <Polyline
              points={points.map(({ grade }, index) => `${x(index)},${y(grade)}`).join(' ')}
              fill="none"
              stroke={colors.primary}
              strokeWidth={2}
            />
            {points.map(({ grade }, index) => (
              <Circle key={index} cx={x(index)} cy={y(grade)} r={5} fill={colors.primary} />
            ))}
          </Svg>
        </Column>
      </Row>
      <Row style={dates.size > 1 ? styles.ends : styles.middle}>
        {[...dates].map(date => (
          <Text key={date} variant="caption" color="textMuted">
            {date}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  scale: { height: HEIGHT, justifyContent: 'space-between' },
  ends: { justifyContent: 'space-between' },
  middle: { justifyContent: 'center' },
});
