import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DownloadStatus } from '@/components/downloads/DownloadStatus';
import { FormatChip } from '@/components/downloads/FormatChip';
import { Column, Divider, Row, Text } from '@/components/ui';
import { useHasNoneOf } from '@/hooks/useDownloads';
import { filesOf } from '@/lib/booklets';
import type { Booklet } from '@fernleaf/contract';

export const BookletRow = memo(function BookletRow({
  courseId,
  booklet,
}: {
  courseId: string;
  booklet: Booklet;
}): ReactNode {
  const { t } = useTranslation();
  const files = filesOf(courseId, booklet);
  const isAbsent = useHasNoneOf(files);
  return (
    <>
      <Divider />
      <Column gap="sm">
        <Column>
          <Text variant="strong">{booklet.title}</Text>
          {isAbsent && (
            <Text variant="detail" color="textSoft">
              {t('downloads.state.absent')}
            </Text>
          )}
        </Column>
        <Row wrap gap="sm">
          {files.map(file => (
            <FormatChip key={file.format} file={file} />
          ))}
        </Row>
        {files.map(file => (
          <DownloadStatus key={file.format} file={file} />
        ))}
      </Column>
    </>
  );
});
