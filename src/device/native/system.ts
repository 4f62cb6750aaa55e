import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { AccessibilityInfo, AppState, Linking, Share } from 'react-native';

import { bestEffort } from '@/lib/async';

import type { System } from '../system';

export const system: System = {
  randomId: () => randomUUID().toLowerCase(),
  languages: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
  timeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  isScreenReaderOn: () => AccessibilityInfo.isScreenReaderEnabled(),
  openUrl: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  shareText: async message => void (await Share.share({ message })),
  buzz: () => bestEffort(impactAsync(ImpactFeedbackStyle.Medium)),

  onForegroundChange(listener) {
    // iOS is `inactive` under a system prompt or the app switcher, and keeps running.
    const subscription = AppState.addEventListener('change', state =>
      listener(state !== 'background')
    );
    return () => subscription.remove();
  },
};
