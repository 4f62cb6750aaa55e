import { useTranslation } from 'react-i18next';

import type { Whereabouts } from '@/device/booklet-views';

/** "Page 12" in a PDF; elsewhere the share that has been read, with the section. */
export function usePlaceLabel(): (whereabouts: Whereabouts, pages?: number | null) => string {
  const { t } = useTranslation();
  return ({ place, progress, section }, pages) => {
    if (place.format === 'pdf')
      return t(pages ? 'reader.pageOf' : 'reader.page', { page: place.page, pages });
    const percent = t('common.percent', { percent: Math.round(progress * 100) });
    return section ? `${percent} · ${section}` : percent;
  };
}
