import { useColorScheme } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';

export * from './colors';
export * from './metrics';

export function useIsDark(): boolean {
  return useColorScheme() === 'dark';
}

export function useColors(): Colors {
  return useIsDark() ? darkColors : lightColors;
}

/** Builds a style sheet once for each scheme, and returns the hook that picks between them. */
export function themed<Styles>(build: (colors: Colors) => Styles): () => Styles {
  const light = build(lightColors);
  const dark = build(darkColors);
  return function useStyles() {
    return useIsDark() ? dark : light;
  };
}
