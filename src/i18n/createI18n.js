// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { resources } from './resources';

export function createI18n() {
  const i18n = createInstance();
  i18n.init({
    resources,
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show up literally.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
