// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { AppLanguage } from '@fernleaf/contract';

import { de } from './de';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createTranslator(language: AppLanguage): i18n {
  const translator = createInstance();
  void translator.init({
    lng: language,
    resources: { en: { translation: en }, de: { translation: de satisfies typeof en } },
    initAsync: false,
    // React Native shows text as text.
    interpolation: { escapeValue: false },
  });
  return translator;
}
