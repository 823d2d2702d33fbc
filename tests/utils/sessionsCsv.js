import en from '../../src/i18n/locales/en.json';

/** The English `labels` option of buildSessionsCsv. */
export const CSV_LABELS = {
  ...en.sessionsCsv,
  sources: en.history.sources,
  timesOfDay: en.timesOfDay,
};
