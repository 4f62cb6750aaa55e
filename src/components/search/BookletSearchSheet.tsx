import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui';
import type { InstalledCopy } from '@/store/library.store';
import type { Place } from '@fernleaf/contract';

import { SearchPanel } from './SearchPanel';

interface Props {
  copy: InstalledCopy;
  onPick(place: Place): void;
  onClose(): void;
}

export function BookletSearchSheet({ copy, onPick, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const copies = useMemo(() => [copy], [copy]);
  return (
    <Sheet tall title={t('search.title')} onClose={onClose}>
      <SearchPanel
        label={t('search.inBooklet')}
        copies={copies}
        onPick={({ place }) => onPick(place)}
      />
    </Sheet>
  );
}
