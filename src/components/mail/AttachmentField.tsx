import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Field, IconButton, ListRow, Row, Text } from '@/components/ui';
import type { PickedFile } from '@/device/pickers';
import type { Compose } from '@/hooks/useCompose';
import { useFormats } from '@/hooks/useFormats';
import { useStudentScope } from '@/hooks/useStudentScope';
import { MAX_ATTACHMENT_BYTES, MB } from '@fernleaf/contract';

const limit = MAX_ATTACHMENT_BYTES / MB;

export function AttachmentField({
  draft: { attachment },
  change,
  isBusy,
  whileBusy,
}: Compose): ReactNode {
  const { t } = useTranslation();
  const { attachments, device } = useStudentScope();
  const { size } = useFormats();
  const [error, setError] = useState<string | null>(null);

  async function attach(picked: PickedFile | null): Promise<void> {
    if (!picked) return;
    const result = await attachments.adopt(picked);
    if ('problem' in result)
      return setError(
        t(`compose.problem.${result.problem}`, { size: size(result.sizeBytes), limit })
      );
    setError(null);
    change({ attachment: result });
  }

  function pickWith(pick: () => Promise<PickedFile | null>): Promise<void> {
    return whileBusy(() =>
      pick()
        .then(attach)
        .catch(() => setError(t('compose.problem.unreadable')))
    );
  }

  return (
    <Field label={t('compose.attachment')} error={error}>
      {attachment ? (
        <Card>
          <ListRow
            icon="document-attach"
            title={attachment.fileName}
            detail={size(attachment.sizeBytes)}
            end={
              <IconButton
                icon="close-circle"
                label={t('compose.removeAttachment')}
                onPress={() => change({ attachment: null })}
              />
            }
          />
        </Card>
      ) : (
        <>
          <Row wrap gap="sm">
            <Button
              grow
              tone="primary"
              icon="document"
              label={t('compose.attachFile')}
              disabled={isBusy}
              onPress={() => pickWith(device.pickers.pickDocument)}
            />
            <Button
              grow
              tone="primary"
              icon="image"
              label={t('compose.attachPhoto')}
              disabled={isBusy}
              onPress={() => pickWith(device.pickers.pickPhoto)}
            />
          </Row>
          <Text variant="caption" color="textMuted">
            {t('compose.attachmentHint', { limit })}
          </Text>
        </>
      )}
    </Field>
  );
}
