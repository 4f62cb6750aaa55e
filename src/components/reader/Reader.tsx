import { router } from 'expo-router';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, EmptyState, Page, Spinner } from '@/components/ui';
import type { BookletViewHandle, OpenedBooklet, OpenFailure } from '@/device/booklet-views';
import { useOpenLink } from '@/hooks/useOpenLink';
import { usePageStyle } from '@/hooks/usePageStyle';
import { useReadingPosition } from '@/hooks/useReadingPosition';
import { useRuntime } from '@/hooks/useRuntime';
import { routes } from '@/lib/routes';
import type { InstalledCopy } from '@/store/library.store';
import type { Place } from '@fernleaf/contract';

import { AccessibleCopyOffer, PositionOffer } from './Offers';
import { ReaderBar } from './ReaderBar';

interface Props {
  copy: InstalledCopy;
  /** Where to open, if not where the student left off. */
  place: Place | null;
  onRetry(): void;
}

export function Reader({ copy, place, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const { device, timing } = useRuntime();
  const view = useRef<BookletViewHandle>(null);
  const pageStyle = usePageStyle();
  const openLink = useOpenLink();
  const { savedPlace, whereabouts, offered, dismissOffer, onMove } = useReadingPosition(copy);
  const [opened, setOpened] = useState<OpenedBooklet | null>(null);
  const [failure, setFailure] = useState<OpenFailure | null>(null);

  useEffect(() => {
    if (opened || failure) return;
    const timer = setTimeout(() => setFailure('broken'), timing.bookletOpenTimeout);
    return () => clearTimeout(timer);
  }, [opened, failure, timing]);

  if (failure) {
    return (
      <Page>
        <EmptyState
          icon={failure === 'password' ? 'lock-closed' : 'alert-circle'}
          tone="warning"
          title={t('reader.failed')}
          line={t(`reader.problem.${failure}`)}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
        <Button
          tone="primary"
          icon="mail"
          label={t('reader.tellSupport')}
          onPress={() =>
            router.navigate(routes.compose({ to: 'tech_support', courseId: copy.courseId }))
          }
        />
      </Page>
    );
  }

  const BookletView = device.bookletViews[copy.format];
  const goTo = (target: Place): void => view.current?.goTo(target);
  return (
    <>
      <Column fill style={{ backgroundColor: pageStyle.pageColor }}>
        <BookletView
          ref={view}
          uri={device.files.uriOf(copy.path)}
          initialPlace={place ?? savedPlace}
          pageStyle={pageStyle}
          onOpen={setOpened}
          onMove={onMove}
          onLink={openLink}
          onFail={setFailure}
        />
        {!opened && <Spinner />}
      </Column>
      <ReaderBar copy={copy} opened={opened} whereabouts={whereabouts} goTo={goTo}>
        {offered && <PositionOffer position={offered} goTo={goTo} onDismiss={dismissOffer} />}
        {copy.format === 'pdf' && <AccessibleCopyOffer bookletId={copy.bookletId} />}
      </ReaderBar>
    </>
  );
}
