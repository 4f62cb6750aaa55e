import isEqual from 'fast-deep-equal';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Bubble, Column, ConfirmSheet, type IconName, Notice, Row, Text } from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import { useStoring } from '@/hooks/useStoring';
import { useStudentScope } from '@/hooks/useStudentScope';
import type { ShownMessage } from '@/store/mail-views';

import { AttachmentLink } from './AttachmentLink';
import { SendStateBadge } from './SendStateBadge';

function SendFailure({
  message: { id, problem = 'refused' },
}: {
  message: ShownMessage;
}): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useStudentScope();
  const storing = useStoring();
  const [isDiscarding, setDiscarding] = useState(false);
  const actions = [
    { label: t('mail.resend'), onPress: () => storing(outbox.resend(id)) },
    { label: t('mail.discard'), onPress: () => setDiscarding(true) },
  ];
  return (
    <>
      <Notice tone="danger" text={t(`mail.problem.${problem}`)} actions={actions} />
      {isDiscarding && (
        <ConfirmSheet
          title={t('mail.discardTitle')}
          line={t('mail.discardLine')}
          confirmLabel={t('mail.discardConfirm')}
          onConfirm={() => storing(outbox.discard(id))}
          onClose={() => setDiscarding(false)}
        />
      )}
    </>
  );
}

interface Props {
  message: ShownMessage;
  staffName: string;
  staffIcon: IconName;
}

export const Message = memo(function Message({ message, staffName, staffIcon }: Props): ReactNode {
  const { t } = useTranslation();
  const { fromStudent, sendState } = message;
  const time = useFormats().moment(message.sentAt);
  const footer = (
    <Row wrap gap="sm">
      <Text variant="caption" color="textMuted">
        {fromStudent ? t('mail.you') : staffName} · {time}
      </Text>
      {fromStudent && <SendStateBadge sendState={sendState} />}
    </Row>
  );
  return (
    <Column gap="sm">
      <Bubble text={message.body} avatar={fromStudent ? undefined : staffIcon} footer={footer}>
        <AttachmentLink message={message} />
      </Bubble>
      {sendState === 'failed' && <SendFailure message={message} />}
    </Column>
  );
}, isEqual);
