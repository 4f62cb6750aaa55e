import { router } from 'expo-router';
import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, ListRow, Row, Text } from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import { useCounterpart } from '@/hooks/useMail';
import { routes } from '@/lib/routes';
import type { ShownThread } from '@/store/mail-views';
import { radius, space, themed } from '@/theme';

import { SendStateBadge } from './SendStateBadge';
import { COUNTERPART_ICONS } from './counterpart-icons';

export const ThreadCard = memo(function ThreadCard({ thread }: { thread: ShownThread }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formats = useFormats();
  const { name, courseTitle } = useCounterpart(thread);
  const { unread, sendState } = thread;
  const dot = (
    <View role="img" aria-label={t('mail.unread', { count: unread })} style={styles.dot} />
  );
  return (
    <Card onPress={() => router.navigate(routes.thread(thread.id))}>
      <ListRow
        icon={COUNTERPART_ICONS[thread.counterpart]}
        tone={unread > 0 ? 'solid' : 'primary'}
        title={thread.subject}
        detail={courseTitle ? `${name} · ${courseTitle}` : name}
        end={unread > 0 ? dot : undefined}
      >
        <Text variant="detail" color="textMuted" numberOfLines={1}>
          {thread.preview.replace(/\s+/g, ' ')}
        </Text>
        <Row wrap gap="sm" style={styles.footer}>
          <Text variant="caption" color="textMuted">
            {formats.moment(thread.lastMessageAt)}
          </Text>
          {sendState !== 'sent' && <SendStateBadge sendState={sendState} />}
        </Row>
      </ListRow>
    </Card>
  );
}, isEqual);

const useStyles = themed(colors =>
  StyleSheet.create({
    dot: {
      width: 12,
      height: 12,
      margin: 3,
      borderRadius: radius.pill,
      backgroundColor: colors.primary,
    },
    footer: { marginTop: space.xs },
  })
);
