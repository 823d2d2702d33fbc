import { createContext, useContext, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useAppStore } from './RuntimeContext';
import { createFormatters } from '../i18n/createFormatters';
import { selectLanguage } from '../store/selectors';

const LocaleContext = createContext(null);

export function LocaleProvider({ i18n, children }) {
  const language = useAppStore(selectLanguage);
  const uses24HourClock = useAppStore((state) => state.deviceSettings.uses24HourClock);
  const locale = useMemo(() => {
    const t = i18n.getFixedT(language);
    return { language, formatters: createFormatters({ t, language, uses24HourClock }) };
  }, [i18n, language, uses24HourClock]);

  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext value={locale}>{children}</LocaleContext>
    </I18nextProvider>
  );
}

export function useLanguage() {
  return useContext(LocaleContext).language;
}

/** Returns the result of `createFormatters` for the app's language and the device's clock. */
export function useFormatters() {
  return useContext(LocaleContext).formatters;
}
