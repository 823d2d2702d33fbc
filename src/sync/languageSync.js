import { selectLanguage } from '../store/selectors';

/** Switches i18next synchronously, so text and formats change language in the same render. */
export function startLanguageSync({ store, i18n }) {
  function applyLanguage() {
    const language = selectLanguage(store.getState());
    if (language !== i18n.language) i18n.changeLanguage(language);
  }

  applyLanguage();
  return store.subscribe(applyLanguage);
}
