import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NewsCard } from '@/components/news/NewsCard';
import { EmptyState, PageList, Placeholder } from '@/components/ui';
import { useNews } from '@/hooks/useEditorial';

export default function NewsScreen(): ReactNode {
  const { t } = useTranslation();
  const news = useNews();
  return (
    <PageList
      data={news.items}
      refresh={news.refresh}
      onEndReached={news.loadOlder}
      renderItem={({ item }) => <NewsCard item={item} />}
      ListEmptyComponent={
        news.data ? (
          <EmptyState icon="newspaper" title={t('news.empty')} line={t('news.emptyLine')} />
        ) : (
          <Placeholder {...news} />
        )
      }
    />
  );
}
