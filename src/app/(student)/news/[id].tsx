import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewsBody } from '@/components/news/NewsBody';
import { Card, Column, Page, Placeholder, Text } from '@/components/ui';
import { useNewsItem } from '@/hooks/useEditorial';
import { useFormats } from '@/hooks/useFormats';

export default function NewsItemScreen(): ReactNode {
  const formats = useFormats();
  const reading = useNewsItem(useLocalSearchParams<{ id: string }>().id);
  const item = reading.data;
  if (!item)
    return (
      <Page>
        <Placeholder {...reading} />
      </Page>
    );
  return (
    <Page>
      <Card>
        <Column gap="xs">
          <Text variant="label" color="primary">
            {formats.date(item.publishedAt)}
          </Text>
          <Text variant="headline" role="heading">
            {item.title}
          </Text>
          <NewsBody markdown={item.bodyMarkdown} />
        </Column>
      </Card>
    </Page>
  );
}
