import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button, Card, Column, Notice, Text } from '@/components/ui';
import { useBusy } from '@/hooks/useBusy';
import { useRuntime } from '@/hooks/useRuntime';
import type { SignInProblem } from '@/services/sign-in.service';
import { radius, space } from '@/theme';

export function SignInCard(): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const hasExpired = useStore(session.store, state => state.status === 'expired');
  const [failed, setFailed] = useState<SignInProblem | null>(null);
  const [isBusy, whileBusy] = useBusy();

  return (
    <Card style={styles.card}>
      <Column gap="sm">
        <Text variant="display" role="heading" centered>
          {t('signIn.title')}
        </Text>
        <Text color="textSoft" centered>
          {t('signIn.line')}
        </Text>
      </Column>
      {failed && (
        <Notice
          tone="danger"
          text={`${t(`signIn.problem.${failed.problem}`)} ${failed.detail ?? ''}`.trim()}
        />
      )}
      {hasExpired && !failed && <Notice text={t('signIn.expired')} />}
      <Button
        icon={failed ? 'refresh' : 'school'}
        label={failed ? t('common.retry') : t('signIn.button')}
        busy={isBusy}
        onPress={() => whileBusy(() => session.signIn().then(setFailed))}
      />
      <Text variant="detail" color="textMuted" centered>
        {t('signIn.privacy')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: 440,
    gap: space.lg,
    padding: space.xl,
    borderRadius: radius.hero,
  },
});
