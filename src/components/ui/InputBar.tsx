import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions } from 'react-native';

import { radius, space, themed, TOUCH_TARGET, useColors } from '@/theme';
import { findTextProblem } from '@fernleaf/contract';

import { Bar } from './Bar';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { LengthCounter } from './LengthCounter';

interface Props {
  label: string;
  text: string;
  limit: number;
  onChange(text: string): void;
  onSend(): void;
  disabled?: boolean;
  busy?: boolean;
  /** Notices, shown above the field. */
  children?: ReactNode;
}

export function InputBar({
  label,
  text,
  limit,
  onChange,
  onSend,
  disabled = false,
  busy,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const canSend = !disabled && !busy && findTextProblem(text, limit) === null;
  return (
    <Bar>
      {children}
      <Row gap="sm" style={styles.row}>
        <TextInput
          multiline
          aria-label={label}
          aria-disabled={disabled}
          editable={!disabled}
          placeholder={label}
          placeholderTextColor={useColors().textMuted}
          value={text}
          onChangeText={onChange}
          style={[styles.input, { maxHeight: height / 6 }, disabled && styles.disabled]}
        />
        <IconButton
          icon="send"
          tone="solid"
          label={t('common.send')}
          disabled={!canSend}
          onPress={onSend}
        />
      </Row>
      <LengthCounter text={text} limit={limit} />
    </Bar>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    row: { alignItems: 'flex-end' },
    input: {
      flex: 1,
      minHeight: TOUCH_TARGET,
      padding: space.md,
      fontSize: 16,
      color: colors.text,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radius.control,
      backgroundColor: colors.card,
    },
    disabled: { opacity: 0.45 },
  })
);
