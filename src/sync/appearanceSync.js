import { selectLanguage } from '../store/selectors';

/** Switches i18next synchronously, so text and formats change language in the same render. */
export function startLanguageSync({ store, i18n }) {
  return store.subscribe(selectLanguage, (language) => i18n.changeLanguage(language), {
    fireImmediately: true,
  });
}

/** Applies `preferences.theme` to native controls, alerts and the keyboard. */
export function startThemeSync({ store, services }) {
  return store.subscribe(
    (state) => state.preferences.theme,
    (theme) => services.device.setTheme(theme),
    { fireImmediately: true },
  );
}
