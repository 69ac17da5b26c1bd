import { resolveLanguage } from './language';

test.each([
  [['it-IT', 'de-DE'], 'de'],
  [['fr-CA', 'en-CA'], 'fr'],
  [['zh-Hant-TW'], 'zh'],
  [['uk'], 'uk'],
])('"device" resolves %j to its first supported language, %s', (languageTags, expected) => {
  expect(resolveLanguage('device', languageTags)).toBe(expected);
});

test('"device" falls back to English when no device language is supported', () => {
  expect(resolveLanguage('device', ['it-IT', 'fil-PH'])).toBe('en');
});

test('a chosen language overrides the device', () => {
  expect(resolveLanguage('ja', ['de-DE'])).toBe('ja');
});
