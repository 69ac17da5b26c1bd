// Hermes has no Intl.PluralRules, and without it i18next picks wrong Ukrainian plurals.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { type Language, LANGUAGES } from '../domain/language';
import { LOCALES } from './locales';

const resources = Object.fromEntries(
  LANGUAGES.map((language) => [language, { translation: LOCALES[language].translation }]),
);

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
