import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { countCharacters } from '@fernleaf/contract';

import { Text } from './Text';

const NEAR = 0.8;

/** Appears as the text nears its limit. Text past the limit is flagged, never cut off. */
export function LengthCounter({ text, limit }: { text: string; limit: number }): ReactNode {
  const { t } = useTranslation();
  if (text.length < limit * NEAR) return null;
  const length = countCharacters(text);
  return (
    <Text variant="caption" color={length > limit ? 'danger' : 'textMuted'}>
      {t('common.characters', { length, limit })}
    </Text>
  );
}
