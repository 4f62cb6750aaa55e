import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card, ListRow, Text } from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import { routes } from '@/lib/routes';
import type { NewsItem } from '@fernleaf/contract';

export function NewsCard({ item }: { item: NewsItem }): ReactNode {
  return (
    <Card onPress={() => router.navigate(routes.newsItem(item.id))}>
      <ListRow
        icon="newspaper"
        tone="warning"
        title={item.title}
        detail={useFormats().date(item.publishedAt)}
      />
      <Text color="textSoft" numberOfLines={3}>
        {item.teaserText}
      </Text>
    </Card>
  );
}
