// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import hi from './locales/hi.json';
import zh from './locales/zh.json';

export function createI18n() {
  const i18n = createInstance();
  i18n.init({
    resources: {
      en: { translation: en },
      de: { translation: de },
      fr: { translation: fr },
      es: { translation: es },
      zh: { translation: zh },
      hi: { translation: hi },
    },
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    // Enables the missingKey event.
    saveMissing: true,
    // React Native renders strings as text, so HTML escaping would show up literally.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
