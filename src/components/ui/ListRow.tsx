import type { ReactNode } from 'react';

import type { Tone } from '@/theme';

import { Icon, type IconName, IconTile } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** Takes the place of the chevron. */
  end?: ReactNode;
  children?: ReactNode;
}

const CHEVRON = <Icon name="chevron-forward" color="textMuted" size={18} />;

export function ListRow({
  title,
  detail,
  icon,
  tone,
  end = CHEVRON,
  children,
}: ListRowProps): ReactNode {
  return (
    <Row>
      {icon && <IconTile name={icon} tone={tone} />}
      <Column fill>
        <Text variant="strong">{title}</Text>
        {!!detail && (
          <Text variant="detail" color="textSoft">
            {detail}
          </Text>
        )}
        {children}
      </Column>
      {end}
    </Row>
  );
}
