import { useLocales } from 'expo-localization';

import { type Language, type LanguageSetting, resolveLanguage } from '../domain/language';

/** Follows the device's locales, which Android changes without restarting the app. */
export function useResolvedLanguage(setting: LanguageSetting): Language {
  const deviceLanguageTags = useLocales().map((locale) => locale.languageTag);
  return resolveLanguage(setting, deviceLanguageTags);
}
