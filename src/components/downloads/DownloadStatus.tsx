import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Button, Column, IconButton, Notice, ProgressBar, Row, Text } from '@/components/ui';
import { useDownload } from '@/hooks/useDownloads';
import type { BookletFile } from '@/lib/booklets';

import { DeleteButton } from './DeleteSheet';

/** How one file stands, with what can be done about it. Nothing while it is not downloaded. */
export function DownloadStatus({ file }: { file: BookletFile }): ReactNode {
  const { t } = useTranslation();
  const { state, percent, problem, start, cancel } = useDownload(file);
  if (state === 'absent') return null;

  const names = { format: file.format.toUpperCase(), title: file.title };
  const isSettled = state === 'done' || state === 'outdated';
  return (
    <Column>
      <Row gap="sm">
        <Badge label={names.format} tone={state === 'outdated' ? 'warning' : 'primary'} />
        <Column fill gap="xs">
          <Text variant="detail" color="textSoft">
            {t(`downloads.state.${state}`, { percent })}
          </Text>
          {state === 'downloading' && <ProgressBar percent={percent} />}
        </Column>
        {isSettled ? (
          <DeleteButton label={t('downloads.delete', names)} title={file.title} files={[file]} />
        ) : (
          <IconButton icon="close-circle" label={t('downloads.cancel', names)} onPress={cancel} />
        )}
      </Row>
      {state === 'outdated' && (
        <Button tone="warning" icon="sync" label={t('downloads.update')} onPress={start} />
      )}
      {problem && (
        <Notice
          tone="danger"
          text={t(`downloads.problem.${problem}`)}
          actions={[{ label: t('common.retry'), onPress: start }]}
        />
      )}
    </Column>
  );
}
