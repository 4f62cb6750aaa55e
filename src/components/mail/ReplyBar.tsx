import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InputBar } from '@/components/ui';
import { useBusy } from '@/hooks/useBusy';
import { useTextDraft } from '@/hooks/useDraft';
import { useStoring } from '@/hooks/useStoring';
import { useStudentScope } from '@/hooks/useStudentScope';
import type { Letter } from '@/store/outgoing-mail';
import { MAX_BODY_LENGTH } from '@fernleaf/contract';

export function ReplyBar({
  thread,
  isThreadOnServer,
}: Pick<Letter, 'thread' | 'isThreadOnServer'>): ReactNode {
  const { t } = useTranslation();
  const { drafts, outbox } = useStudentScope();
  const storing = useStoring();
  const [{ id, text }, setText] = useTextDraft(drafts.replies, thread.id);
  const [isSending, whileSending] = useBusy();

  async function send(): Promise<void> {
    const letter = { id, thread, isThreadOnServer, body: text.trim(), attachment: null };
    if (await storing(outbox.send(letter))) setText('');
  }

  return (
    <InputBar
      label={t('mail.reply')}
      text={text}
      limit={MAX_BODY_LENGTH}
      busy={isSending}
      onChange={setText}
      onSend={() => whileSending(send)}
    />
  );
}
