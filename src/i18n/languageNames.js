/** Each language's name for itself, which is never translated. */
export const NATIVE_LANGUAGE_NAMES = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  zh: '简体中文',
  hi: 'हिन्दी',
};
