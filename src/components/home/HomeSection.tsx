import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Notice, Section, Skeleton, Text } from '@/components/ui';
import type { Reading } from '@/hooks/useResource';

interface Props {
  title: string;
  href: Href;
  reading: Reading<unknown>;
  emptyText: string;
  children: ReactNode[];
}

export function HomeSection({
  title,
  href,
  reading: { data, failure, refresh },
  emptyText,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();

  function body(): ReactNode {
    if (failure)
      return (
        <Notice
          tone="warning"
          text={t(`failure.${failure}.line`)}
          actions={[{ label: t('common.retry'), onPress: refresh }]}
        />
      );
    if (!data) return <Skeleton cards={1} />;
    if (children.length > 0) return children;
    return (
      <Card>
        <Text color="textSoft">{emptyText}</Text>
      </Card>
    );
  }

  return (
    <Section title={title} onSeeAll={() => router.navigate(href)}>
      {body()}
    </Section>
  );
}
