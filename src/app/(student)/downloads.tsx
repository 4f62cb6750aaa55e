import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BulkActions } from '@/components/downloads/BulkActions';
import { DownloadSettings } from '@/components/downloads/DownloadSettings';
import { DownloadStatus } from '@/components/downloads/DownloadStatus';
import { SpaceByCourse } from '@/components/downloads/SpaceByCourse';
import { Card, Column, EmptyState, Figures, PageList, Text } from '@/components/ui';
import { useDownloadQueue, useInstalledCopies } from '@/hooks/useDownloads';
import { useFormats } from '@/hooks/useFormats';
import { keyOf, totalBytes } from '@/lib/booklets';

export default function DownloadsScreen(): ReactNode {
  const { t } = useTranslation();
  const copies = useInstalledCopies();
  const queue = useDownloadQueue();
  const figures = [
    { label: t('downloads.used'), value: useFormats().size(totalBytes(copies)) },
    { label: t('downloads.files'), value: copies.length },
  ];
  return (
    <PageList
      data={queue}
      keyExtractor={keyOf}
      ListHeaderComponent={
        <Column gap="md">
          <Card>
            <Figures figures={figures} />
            <BulkActions />
          </Card>
          <DownloadSettings />
          <SpaceByCourse copies={copies} />
          {queue.length > 0 && (
            <Text variant="title" role="heading">
              {t('downloads.queue')}
            </Text>
          )}
        </Column>
      }
      renderItem={({ item }) => (
        <Card>
          <Column>
            <Text variant="strong">{item.title}</Text>
            <DownloadStatus file={item} />
          </Column>
        </Card>
      )}
      ListEmptyComponent={
        copies.length > 0 ? undefined : (
          <EmptyState
            icon="download"
            title={t('downloads.empty')}
            line={t('downloads.emptyLine')}
          />
        )
      }
    />
  );
}
