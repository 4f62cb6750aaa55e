import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider, IconButton, ListRow, Row, Sheet, ToggleRow } from '@/components/ui';
import { TEXT_SCALES, useDarkPage, useTextScale } from '@/hooks/usePageStyle';

export function AppearanceSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [scale, setScale] = useTextScale();
  const [isDark, setDark] = useDarkPage();
  const smaller = TEXT_SCALES[TEXT_SCALES.indexOf(scale) - 1] ?? scale;
  const larger = TEXT_SCALES[TEXT_SCALES.indexOf(scale) + 1] ?? scale;
  return (
    <Sheet title={t('reader.appearance')} onClose={onClose}>
      <ListRow
        icon="text"
        title={t('reader.textSize')}
        detail={t('common.percent', { percent: Math.round(scale * 100) })}
        end={
          <Row gap="sm">
            <IconButton
              icon="remove"
              tone="neutral"
              label={t('reader.smaller')}
              disabled={smaller === scale}
              onPress={() => setScale(smaller)}
            />
            <IconButton
              icon="add"
              tone="neutral"
              label={t('reader.larger')}
              disabled={larger === scale}
              onPress={() => setScale(larger)}
            />
          </Row>
        }
      />
      <Divider />
      <ToggleRow icon="moon" title={t('reader.darkPage')} value={isDark} onChange={setDark} />
    </Sheet>
  );
}
