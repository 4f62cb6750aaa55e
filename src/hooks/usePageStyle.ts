import { useMemo } from 'react';

import type { PageStyle } from '@/device/booklet-views';
import { darkColors, lightColors, useIsDark } from '@/theme';

import { usePreference } from './usePreference';

export function useDarkPage(): [boolean, (isDark: boolean) => void] {
  const [chosen, choose] = usePreference('darkPage');
  const isPhoneDark = useIsDark();
  return [chosen ?? isPhoneDark, choose];
}

export function usePageStyle(): PageStyle {
  const [textScale] = usePreference('textScale');
  const [isDark] = useDarkPage();
  return useMemo(() => {
    const [pageColor, textColor, linkColor] = isDark
      ? [darkColors.page, darkColors.textSoft, darkColors.primary]
      : [lightColors.card, lightColors.text, lightColors.primary];
    return { textScale, pageColor, textColor, linkColor };
  }, [isDark, textScale]);
}
