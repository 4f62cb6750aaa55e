import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { space, themed, TOUCH_TARGET, useColors } from '@/theme';

import type { Action } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

const MAX_QUERY_LENGTH = 200;

interface Props {
  label: string;
  value: string;
  onChange(text: string): void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.field}>
      <Icon name="search" color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={useColors().textMuted}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </Card>
  );
}

/** Looks like the field, and leads to the screen that has it. */
export function SearchLink({ label, onPress }: Action): ReactNode {
  return (
    <Card onPress={onPress} style={useStyles().field}>
      <Icon name="search" color="textMuted" />
      <Text color="textMuted">{label}</Text>
    </Card>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'flex-start',
      gap: space.sm,
      padding: 0,
      paddingLeft: space.lg,
    },
    input: { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET, fontSize: 16, color: colors.text },
  })
);
