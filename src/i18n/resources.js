import achievements from './locales/en/achievements.json';
import backup from './locales/en/backup.json';
import care from './locales/en/care.json';
import core from './locales/en/core.json';
import history from './locales/en/history.json';
import onboarding from './locales/en/onboarding.json';
import pro from './locales/en/pro.json';
import settings from './locales/en/settings.json';
import stats from './locales/en/stats.json';
import widgets from './locales/en/widgets.json';

export const resources = {
  en: {
    translation: {
      ...core,
      ...history,
      ...stats,
      ...achievements,
      ...onboarding,
      ...settings,
      ...care,
      ...pro,
      ...backup,
      ...widgets,
    },
  },
};
