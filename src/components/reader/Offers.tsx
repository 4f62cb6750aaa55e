import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useCatalogue } from '@/hooks/useCourses';
import { useInstalledCopies } from '@/hooks/useDownloads';
import { usePlaceLabel } from '@/hooks/usePlaceLabel';
import { useScreenReader } from '@/hooks/useScreenReader';
import { routes } from '@/lib/routes';
import type { Place, ReadingPosition } from '@fernleaf/contract';

interface PositionProps {
  position: ReadingPosition;
  goTo(place: Place): void;
  onDismiss(): void;
}

export function PositionOffer({ position, goTo, onDismiss }: PositionProps): ReactNode {
  const { t } = useTranslation();
  const labelOf = usePlaceLabel();
  function accept(): void {
    onDismiss();
    goTo(position.place);
  }
  return (
    <Notice
      icon="sync"
      text={t('reader.elsewhere', { place: labelOf(position) })}
      actions={[{ label: t('reader.goThere'), onPress: accept }]}
      onDismiss={onDismiss}
    />
  );
}

/** Screen readers make little of the PDF view. */
export function AccessibleCopyOffer({ bookletId }: { bookletId: string }): ReactNode {
  const { t } = useTranslation();
  const isScreenReaderOn = useScreenReader();
  const published = useCatalogue().booklets.get(bookletId)?.booklet.formats;
  const installed = useInstalledCopies().find(
    copy => copy.bookletId === bookletId && copy.format !== 'pdf'
  );
  const format = installed?.format ?? (['html', 'epub'] as const).find(other => published?.[other]);
  if (!isScreenReaderOn || !format) return null;

  const name = { format: format.toUpperCase() };
  const open = (): void => router.replace(routes.reader(bookletId, format));
  return (
    <Notice
      icon="accessibility"
      text={t('reader.accessible', name)}
      actions={[{ label: t('reader.openAs', name), onPress: open }]}
    />
  );
}
