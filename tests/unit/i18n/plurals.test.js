const nativePluralRules = Intl.PluralRules;

function createI18nOnHermes() {
  delete Intl.PluralRules;
  jest.resetModules();
  return require('../../../src/i18n/createI18n').createI18n();
}

afterEach(() => {
  Intl.PluralRules = nativePluralRules;
});

test.each([
  ['en', 1, '1 day'],
  ['en', 2, '2 days'],
  ['fr', 0, '0 jour'],
  ['de', 0, '0 Tage'],
])('without Intl.PluralRules, %s writes a count of %i as "%s"', (language, count, expectedText) => {
  expect(createI18nOnHermes().t('common.dayCount', { count, lng: language })).toBe(expectedText);
});
