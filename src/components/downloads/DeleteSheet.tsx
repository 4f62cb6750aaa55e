import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, IconButton } from '@/components/ui';
import { useRemoveDownloads } from '@/hooks/useDownloads';
import { useFormats } from '@/hooks/useFormats';
import { type BookletFile, totalBytes } from '@/lib/booklets';

interface Props {
  title: string;
  files: BookletFile[];
}

export function DeleteSheet({ title, files, onClose }: Props & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const size = useFormats().size(totalBytes(files));
  const remove = useRemoveDownloads();
  return (
    <ConfirmSheet
      title={t('downloads.deleteTitle')}
      line={t('downloads.deleteLine', { title, size })}
      confirmLabel={t('common.delete')}
      onConfirm={() => remove(files)}
      onClose={onClose}
    />
  );
}

export function DeleteButton({ label, ...what }: Props & { label: string }): ReactNode {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <IconButton icon="trash" label={label} onPress={() => setAsking(true)} />
      {isAsking && <DeleteSheet {...what} onClose={() => setAsking(false)} />}
    </>
  );
}
