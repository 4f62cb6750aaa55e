import { type Href, router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';

import { Card, Divider, ListRow, type ListRowProps, Section, Touchable } from '@/components/ui';

export function MenuGroup({
  title,
  rows,
}: {
  title: string;
  rows: (ListRowProps & { href: Href })[];
}): ReactNode {
  return (
    <Section title={title}>
      <Card>
        {rows.map(({ href, ...row }, index) => (
          <Fragment key={row.title}>
            {index > 0 && <Divider />}
            <Touchable onPress={() => router.navigate(href)}>
              <ListRow {...row} />
            </Touchable>
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
