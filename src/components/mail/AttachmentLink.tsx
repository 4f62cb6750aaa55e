import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BubbleLink } from '@/components/ui';
import { useBusy } from '@/hooks/useBusy';
import { useFormats } from '@/hooks/useFormats';
import { useStudentScope } from '@/hooks/useStudentScope';
import { useToast } from '@/hooks/useToast';
import { failureOf } from '@/services/api-error';
import type { ShownMessage } from '@/store/mail-views';

export function AttachmentLink({ message }: { message: ShownMessage }): ReactNode {
  const { t } = useTranslation();
  const { attachments } = useStudentScope();
  const formats = useFormats();
  const toast = useToast();
  const [isOpening, whileOpening] = useBusy();
  const { attachment } = message;
  if (!attachment) return null;

  const explain = (error: unknown): void =>
    toast(t(failureOf(error) === 'offline' ? 'mail.attachmentOffline' : 'common.cannotOpen'));
  return (
    <BubbleLink
      icon="document-attach"
      title={attachment.fileName}
      detail={isOpening ? t('common.loading') : formats.size(attachment.sizeBytes)}
      label={t('mail.openAttachment', { name: attachment.fileName })}
      onPress={() => whileOpening(() => attachments.open(message, attachment).catch(explain))}
    />
  );
}
