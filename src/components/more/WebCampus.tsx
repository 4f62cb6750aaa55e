import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import { Bar, Button, Column, EmptyState, IconButton, Page, Row, Spinner } from '@/components/ui';
import type { WebPageHandle } from '@/device/web';
import { useRuntime } from '@/hooks/useRuntime';
import { useWebCampusVisit } from '@/hooks/useWebCampusVisit';
import { goBack } from '@/lib/routes';

export function WebCampus({ onRestart }: { onRestart(): void }): ReactNode {
  const { t } = useTranslation();
  const { web } = useRuntime().device;
  const page = useRef<WebPageHandle>(null);
  const { url, hasFailed, shouldLoad, onError } = useWebCampusVisit();
  const [{ canGoBack, loading }, setNavigation] = useState({ canGoBack: false, loading: true });

  // Android's back button goes through the campus's pages before it leaves the screen.
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        if (canGoBack) page.current?.goBack();
        return canGoBack && !hasFailed;
      });
      return () => subscription.remove();
    }, [canGoBack, hasFailed])
  );

  if (hasFailed) {
    return (
      <Page>
        <EmptyState
          icon="globe"
          tone="warning"
          title={t('webCampus.failed')}
          line={t('webCampus.failedLine')}
          action={{ label: t('common.retry'), onPress: onRestart }}
        />
      </Page>
    );
  }
  return (
    <>
      <Column fill>
        {url !== undefined && (
          <web.Page
            key={url}
            ref={page}
            url={url}
            shouldLoad={shouldLoad}
            onNavigate={setNavigation}
            onError={onError}
            onCrash={onRestart}
          />
        )}
        {loading && <Spinner />}
      </Column>
      <Bar>
        <Row>
          <IconButton
            icon="chevron-back"
            tone="neutral"
            label={t('webCampus.previousPage')}
            disabled={!canGoBack}
            onPress={() => page.current?.goBack()}
          />
          <Column fill />
          <Button tone="neutral" label={t('common.close')} onPress={goBack} />
        </Row>
      </Bar>
    </>
  );
}
