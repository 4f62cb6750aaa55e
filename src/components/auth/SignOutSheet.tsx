import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Sheet, Text } from '@/components/ui';
import { useSignOut } from '@/hooks/useSignOut';

export function SignOutSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { warnings, hasDownloads, signOut } = useSignOut();

  function leave(keepDownloads: boolean): void {
    onClose();
    signOut(keepDownloads);
  }

  return (
    <Sheet title={t('signOut.title')} onClose={onClose}>
      <Text color="textSoft">
        {t('signOut.line')} {hasDownloads && t('signOut.downloadsLine')}
      </Text>
      {warnings.map(warning => (
        <Notice key={warning} tone="warning" text={warning} />
      ))}
      {hasDownloads && <Button label={t('signOut.keep')} onPress={() => leave(true)} />}
      <Button
        tone="danger"
        label={t(hasDownloads ? 'signOut.erase' : 'signOut.confirm')}
        onPress={() => leave(false)}
      />
      <Button tone="neutral" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
