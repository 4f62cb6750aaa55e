import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space, themed } from '@/theme';

import type { Action } from './Button';
import { Card } from './Card';
import { Icon, type IconName, IconTile } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  text: string;
  /** The other side has an avatar; the student's own bubbles have none. */
  avatar?: IconName;
  footer?: ReactNode;
  children?: ReactNode;
}

export function Bubble({ text, avatar, footer, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="sm" style={avatar ? styles.theirRow : styles.ownRow}>
      {avatar && <IconTile name={avatar} />}
      <Column gap="xs" fill style={avatar ? styles.atStart : styles.atEnd}>
        <Card style={[styles.bubble, avatar ? styles.theirs : styles.own]}>
          <Text selectable color={avatar ? 'text' : 'onHero'}>
            {text}
          </Text>
          {children}
        </Card>
        {footer}
      </Column>
    </Row>
  );
}

interface LinkProps extends Action {
  icon: IconName;
  title: string;
  detail: string;
}

/** A small row inside a bubble: an attachment or a source. */
export function BubbleLink({ icon, title, detail, label, onPress }: LinkProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.link}>
      <Row gap="sm">
        <Icon name={icon} />
        <Column style={styles.linkText}>
          <Text variant="label" color="primary" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="textSoft" numberOfLines={1}>
            {detail}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    theirRow: { alignItems: 'flex-start', paddingRight: space.md },
    ownRow: { paddingLeft: space.xxl },
    atStart: { alignItems: 'flex-start' },
    atEnd: { alignItems: 'flex-end' },
    bubble: { maxWidth: '100%', gap: space.sm, padding: space.md },
    theirs: { borderTopLeftRadius: space.xs },
    own: { borderBottomRightRadius: space.xs, backgroundColor: colors.hero },
    link: { padding: space.sm, borderRadius: radius.control, backgroundColor: colors.primaryTint },
    linkText: { flexShrink: 1 },
  })
);
