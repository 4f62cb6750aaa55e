import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import type { PageStyle } from '@/device/booklet-views';
import { darkColors, lightColors, useIsDark } from '@/theme';

import { usePreference } from './usePreference';

export const TEXT_SCALES = [0.85, 1, 1.15, 1.3, 1.5, 1.75, 2];

export function useTextScale(): [number, (scale: number) => void] {
  const [chosen, choose] = usePreference('textScale');
  const { fontScale } = useWindowDimensions();
  return [
    chosen ?? TEXT_SCALES.find(scale => scale >= fontScale) ?? Math.max(...TEXT_SCALES),
    choose,
  ];
}

export function useDarkPage(): [boolean, (isDark: boolean) => void] {
  const [chosen, choose] = usePreference('darkPage');
  const isPhoneDark = useIsDark();
  return [chosen ?? isPhoneDark, choose];
}

export function usePageStyle(): PageStyle {
  const [textScale] = useTextScale();
  const [isDark] = useDarkPage();
  return useMemo(() => {
    const [pageColor, textColor, linkColor] = isDark
      ? [darkColors.page, darkColors.textSoft, darkColors.primary]
      : [lightColors.card, lightColors.text, lightColors.primary];
    return { textScale, pageColor, textColor, linkColor };
  }, [isDark, textScale]);
}
