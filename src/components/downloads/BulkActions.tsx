import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/ui';
import { useBulkDownloads } from '@/hooks/useBulkDownloads';
import { useFormats } from '@/hooks/useFormats';
import { usePreference } from '@/hooks/usePreference';
import { totalBytes } from '@/lib/booklets';

/** Takes one course along and updates it. With no course, it updates them all. */
export function BulkActions({ courseId }: { courseId?: string }): ReactNode {
  const { t } = useTranslation();
  const { size } = useFormats();
  const [, setAllowMobileData] = usePreference('allowMobileData');
  const { missing, outdated, isWaitingForWifi, isOutOfSpace, start } = useBulkDownloads(courseId);
  return (
    <>
      {isOutOfSpace && <Notice tone="danger" text={t('downloads.stoppedForSpace')} />}
      {isWaitingForWifi && (
        <Notice
          tone="warning"
          icon="wifi"
          text={t('downloads.needsWifi')}
          actions={[
            { label: t('downloads.allowMobileData'), onPress: () => setAllowMobileData(true) },
          ]}
        />
      )}
      {courseId !== undefined && missing.length > 0 && (
        <Button
          tone="primary"
          icon="cloud-download"
          label={t('downloads.takeAlong', { size: size(totalBytes(missing)) })}
          onPress={() => start(missing)}
        />
      )}
      {outdated.length > 0 && (
        <Button
          tone="warning"
          icon="sync"
          label={t('downloads.updateAll', { size: size(totalBytes(outdated)) })}
          onPress={() => start(outdated)}
        />
      )}
    </>
  );
}
