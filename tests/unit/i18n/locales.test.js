import { LANGUAGES } from '../../../src/domain/preferences';
import { createI18n } from '../../../src/i18n/createI18n';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenEntries(object, prefix = '') {
  return Object.entries(object).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenEntries(value, `${prefix}${key}.`),
  );
}

function getTexts(language) {
  return new Map(flattenEntries(createI18n().getResourceBundle(language, 'translation')));
}

/** Lists the placeholder names of `text`. A singular form may spell out its count. */
function listPlaceholders(key, text) {
  const names = [...text.matchAll(/{{(\w+)/g)].map((match) => match[1]);
  return [...new Set(names)].filter((name) => name !== 'count' || !key.endsWith('_one')).sort();
}

const englishTexts = getTexts('en');

describe.each(LANGUAGES)('the locale %s', (language) => {
  const texts = getTexts(language);

  test('has the English keys, each plural in its own forms', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishTexts.keys()].flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );

    expect([...texts.keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('has the English placeholders', () => {
    const placeholders = [...texts].map(([key, text]) => [key, listPlaceholders(key, text)]);
    const expectedPlaceholders = [...texts.keys()].map((key) => [
      key,
      listPlaceholders(key, englishTexts.get(key.replace(PLURAL_SUFFIX, '_other'))),
    ]);

    expect(placeholders).toEqual(expectedPlaceholders);
  });
});

test.each(LANGUAGES.filter((language) => language !== 'en'))(
  'the locale %s leaves no sentence in English',
  (language) => {
    const isSentence = (text) => /[a-z]{2} [a-z]+ [a-z]{2}/i.test(text.replace(/{{.*?}}/g, '#'));
    const untranslatedEntries = [...getTexts(language)].filter(
      ([key, text]) =>
        !key.startsWith('formats.') && text === englishTexts.get(key) && isSentence(text),
    );

    expect(untranslatedEntries).toEqual([]);
  },
);
