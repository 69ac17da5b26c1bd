export const LANGUAGES = ['en', 'es', 'uk', 'de', 'fr', 'ja', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_SETTINGS = ['device', ...LANGUAGES] as const;
export type LanguageSetting = (typeof LANGUAGE_SETTINGS)[number];

/** `deviceLanguageTags` are BCP 47 tags in the user's order of preference. */
export function resolveLanguage(setting: LanguageSetting, deviceLanguageTags: string[]): Language {
  if (setting !== 'device') return setting;
  return deviceLanguageTags.map((tag) => tag.split('-')[0]).find(isSupportedLanguage) ?? 'en';
}

function isSupportedLanguage(languageCode: string | undefined): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}
