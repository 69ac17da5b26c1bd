import { create } from 'zustand';

const useLocales = create<{ languageTag: string }[]>(() => []);

export function setDeviceLocales(languageTags: string[]) {
  useLocales.setState(
    languageTags.map((languageTag) => ({ languageTag })),
    true,
  );
}

export const localizationModule = { useLocales };
