import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, Field, Segments, ToggleRow } from '@/components/ui';
import { usePreference } from '@/hooks/usePreference';
import { BOOKLET_FORMATS } from '@fernleaf/contract';

export function DownloadSettings(): ReactNode {
  const { t } = useTranslation();
  const [format, setFormat] = usePreference('format');
  const [allowMobileData, setAllowMobileData] = usePreference('allowMobileData');
  return (
    <Card>
      <Field label={t('downloads.preferredFormat')}>
        <Segments
          choices={BOOKLET_FORMATS}
          value={format}
          labelOf={choice => choice.toUpperCase()}
          onChange={setFormat}
        />
      </Field>
      <Divider />
      <ToggleRow
        title={t('downloads.allowMobileData')}
        detail={t('downloads.allowMobileDataLine')}
        value={allowMobileData}
        onChange={setAllowMobileData}
      />
    </Card>
  );
}
