import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radius, space, themed, TOUCH_TARGET, useColors } from '@/theme';

import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { LengthCounter } from './LengthCounter';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FieldProps {
  label: string;
  error?: string | null;
}

export function Field({ label, error, children }: FieldProps & { children: ReactNode }): ReactNode {
  useAnnouncement(error);
  return (
    <Column gap="xs">
      <Text variant="label" color="textSoft">
        {label}
      </Text>
      {children}
      {!!error && (
        <Row gap="xs">
          <Icon name="alert-circle" color="danger" size={16} />
          <Text variant="detail" color="danger">
            {error}
          </Text>
        </Row>
      )}
    </Column>
  );
}

type TextFieldProps = FieldProps & TextInputProps & { value: string; limit?: number };

export function TextField({ label, error, limit, ...input }: TextFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <Field label={label} error={error}>
      <TextInput
        aria-label={label}
        placeholderTextColor={useColors().textMuted}
        style={[
          styles.box,
          styles.input,
          input.multiline && styles.multiline,
          !!error && styles.invalid,
        ]}
        {...input}
      />
      {limit !== undefined && <LengthCounter text={input.value} limit={limit} />}
    </Field>
  );
}

/** Looks like a text field, and opens a choice. */
export function PickerField({
  label,
  error,
  value,
  onPress,
}: FieldProps & { value: string; onPress(): void }): ReactNode {
  const styles = useStyles();
  return (
    <Field label={label} error={error}>
      <Touchable
        aria-label={`${label}: ${value}`}
        onPress={onPress}
        style={[styles.box, !!error && styles.invalid]}
      >
        <Row>
          <Column fill>
            <Text>{value}</Text>
          </Column>
          <Icon name="chevron-down" color="textMuted" />
        </Row>
      </Touchable>
    </Field>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    box: {
      minHeight: TOUCH_TARGET,
      padding: space.md,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radius.control,
      backgroundColor: colors.card,
    },
    input: { fontSize: 16, color: colors.text },
    multiline: { minHeight: 120, maxHeight: 180, textAlignVertical: 'top' },
    invalid: { borderColor: colors.danger },
  })
);
