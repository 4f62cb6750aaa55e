import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, PageList, Placeholder } from '@/components/ui';
import { useFolder } from '@/hooks/useMail';
import type { MailFolder } from '@fernleaf/contract';

import { ThreadCard } from './ThreadCard';

export function Folder({ folder }: { folder: MailFolder }): ReactNode {
  const { t } = useTranslation();
  const reading = useFolder(folder);
  return (
    <PageList
      data={reading.threads}
      refresh={reading.refresh}
      onEndReached={reading.loadOlder}
      renderItem={({ item }) => <ThreadCard thread={item} />}
      ListEmptyComponent={
        reading.data ? (
          <EmptyState
            icon={folder === 'inbox' ? 'mail-open' : 'paper-plane'}
            title={t(`mail.empty.${folder}`)}
            line={t('mail.empty.line')}
          />
        ) : (
          <Placeholder {...reading} />
        )
      }
    />
  );
}
