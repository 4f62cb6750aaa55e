import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Page } from '@/components/ui';
import { goBack } from '@/lib/routes';

function Crashed({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Page>
      <EmptyState
        icon="bandage"
        tone="warning"
        title={t('failure.crash.title')}
        line={t('failure.crash.line')}
      />
      <Button label={t('common.retry')} onPress={onRetry} />
      <Button tone="neutral" label={t('common.back')} onPress={goBack} />
    </Page>
  );
}

/** Keeps a crash within its screen. React offers this to classes only. */
export class CrashGuard extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <Crashed onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
