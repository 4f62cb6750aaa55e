import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { DownloadStatus } from '@/components/downloads/DownloadStatus';
import { Button, Card, EmptyState, Page } from '@/components/ui';
import { useDownload } from '@/hooks/useDownloads';
import { useFormats } from '@/hooks/useFormats';
import type { BookletFile } from '@/lib/booklets';

/** Stands in the reader's place when a source, note or result leads to a file that is not here. */
export function DownloadFirst({ file }: { file: BookletFile }): ReactNode {
  const { t } = useTranslation();
  const size = useFormats().size(file.sizeBytes);
  const { state, start } = useDownload(file);
  const startOnce = useEffectEvent(start);
  useEffect(() => {
    startOnce();
  }, []);

  return (
    <Page>
      <EmptyState
        icon="cloud-download"
        title={`${file.title} · ${size}`}
        line={t('reader.opensWhenDone')}
      />
      {state === 'absent' ? (
        <Button label={t('reader.download')} onPress={start} />
      ) : (
        <Card>
          <DownloadStatus file={file} />
        </Card>
      )}
    </Page>
  );
}
