import { LANGUAGES } from '../domain/language';
import { createI18n } from './createI18n';
import { LOCALES } from './locales';

/** Returns `<key>:<placeholders>` for each text, with the plural forms of a key under one name. */
function listPlaceholders(translation: object, prefix = ''): string[] {
  return Object.entries(translation).flatMap(([key, value]) => {
    if (typeof value !== 'string') return listPlaceholders(value, `${prefix}${key}.`);
    const placeholders = value.match(/{{\w+}}/g) ?? [];
    return `${prefix}${key.replace(/_(one|few|many|other)$/, '')}:${placeholders.sort()}`;
  });
}

test.each(LANGUAGES)('every %s text has the placeholders of the English text', (language) => {
  expect(new Set(listPlaceholders(LOCALES[language].translation))).toEqual(
    new Set(listPlaceholders(LOCALES.en.translation)),
  );
});

test('English has a singular and a plural', () => {
  const { t } = createI18n('en');
  expect([1, 7].map((count) => t('paywall.trial', { count }))).toEqual([
    '1 day free',
    '7 days free',
  ]);
});

test.each([
  [1, '1 день'],
  [3, '3 дні'],
  [7, '7 днів'],
  [11, '11 днів'],
  [21, '21 день'],
])(
  'Ukrainian picks the plural form for %i on an engine without Intl.PluralRules',
  (count, expected) => {
    Reflect.deleteProperty(Intl, 'PluralRules');
    jest.isolateModules(() => {
      const { t } = jest.requireActual('./createI18n').createI18n('uk');
      expect(t('paywall.trial', { count })).toContain(expected);
    });
  },
);
