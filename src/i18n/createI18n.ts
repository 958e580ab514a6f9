// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Language } from '../core/settings/settings';
import { resources } from './resources';

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  // With bundled resources and initAsync off, the instance is ready when init returns.
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
