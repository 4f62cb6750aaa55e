import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Card, Column, Row, Text } from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import { radius, space, themed } from '@/theme';
import type { Assessment } from '@fernleaf/contract';

import { Result } from './Result';

const ICONS = { open: 'ellipse-outline', submitted: 'time', graded: 'checkmark-circle' } as const;

interface Props {
  assessment: Assessment;
  isNew: boolean;
  /** A push or a link led to this one. */
  isOpened: boolean;
}

// Compared by value: each reply brings new objects, though most of them have not changed.
export const AssessmentCard = memo(function AssessmentCard({
  assessment,
  isNew,
  isOpened,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formats = useFormats();
  const { title, status, submittedAt, comment } = assessment;
  return (
    <Card accessible aria-selected={isOpened} style={isOpened && styles.opened}>
      <Row>
        <Column fill gap="sm">
          <Text variant="strong">{title}</Text>
          <Row wrap gap="sm">
            <Badge
              icon={ICONS[status]}
              tone={status === 'graded' ? 'primary' : 'neutral'}
              label={t(`grades.status.${status}`)}
            />
            {submittedAt !== null && (
              <Text variant="detail" color="textSoft">
                {t('grades.submittedOn', { date: formats.date(submittedAt) })}
              </Text>
            )}
          </Row>
        </Column>
        <Result assessment={assessment} isNew={isNew} />
      </Row>
      {!!comment && (
        <Column style={styles.comment}>
          <Text variant="label" color="textSoft">
            {t('grades.comment')}
          </Text>
          <Text>{comment}</Text>
        </Column>
      )}
    </Card>
  );
}, isEqual);

const useStyles = themed(colors =>
  StyleSheet.create({
    opened: { borderWidth: 2, borderColor: colors.primary },
    comment: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.sunken },
  })
);
