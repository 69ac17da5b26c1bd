import { type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Language, LanguageSetting } from '../domain/language';
import { createRequiredContext } from '../hooks/createRequiredContext';
import { createI18n } from './createI18n';
import { useResolvedLanguage } from './useResolvedLanguage';

const [LanguageContext, useLanguage] = createRequiredContext<Language>('LanguageProvider');

export { useLanguage };

export function LanguageProvider({
  setting,
  children,
}: {
  setting: LanguageSetting;
  children: ReactNode;
}): ReactNode {
  const language = useResolvedLanguage(setting);
  const i18n = useMemo(() => createI18n(language), [language]);
  return (
    <LanguageContext value={language}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LanguageContext>
  );
}
