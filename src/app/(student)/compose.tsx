import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ComposeForm } from '@/components/mail/ComposeForm';
import { Bar, Button, Notice, Page } from '@/components/ui';
import { useCompose } from '@/hooks/useCompose';
import type { ComposeParams } from '@/lib/routes';

export default function ComposeScreen(): ReactNode {
  const { t } = useTranslation();
  const compose = useCompose(useLocalSearchParams<ComposeParams>());
  const { replaceWithPreset, isBusy, send } = compose;
  return (
    <>
      <Page>
        {replaceWithPreset && (
          <Notice
            text={t('compose.earlierDraft')}
            actions={[{ label: t('compose.replaceDraft'), onPress: replaceWithPreset }]}
          />
        )}
        <ComposeForm {...compose} />
      </Page>
      <Bar>
        <Button icon="send" label={t('common.send')} busy={isBusy} onPress={send} />
      </Bar>
    </>
  );
}
