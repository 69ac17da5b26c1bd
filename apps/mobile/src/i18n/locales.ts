import type { Locale as DateLocale } from 'date-fns';
import { de as deDates } from 'date-fns/locale/de';
import { enUS as enDates } from 'date-fns/locale/en-US';
import { es as esDates } from 'date-fns/locale/es';
import { fr as frDates } from 'date-fns/locale/fr';
import { ja as jaDates } from 'date-fns/locale/ja';
import { uk as ukDates } from 'date-fns/locale/uk';
import { zhCN as zhDates } from 'date-fns/locale/zh-CN';

import type { Language } from '../domain/language';
import type { Translation } from './translation';
import { de } from './translations/de';
import { en } from './translations/en';
import { es } from './translations/es';
import { fr } from './translations/fr';
import { ja } from './translations/ja';
import { uk } from './translations/uk';
import { zh } from './translations/zh';

type Locale = { nativeName: string; translation: Translation<'other'>; dateLocale: DateLocale };

export const LOCALES: Record<Language, Locale> = {
  en: { nativeName: 'English', translation: en, dateLocale: enDates },
  es: { nativeName: 'Español', translation: es, dateLocale: esDates },
  uk: { nativeName: 'Українська', translation: uk, dateLocale: ukDates },
  de: { nativeName: 'Deutsch', translation: de, dateLocale: deDates },
  fr: { nativeName: 'Français', translation: fr, dateLocale: frDates },
  ja: { nativeName: '日本語', translation: ja, dateLocale: jaDates },
  zh: { nativeName: '简体中文', translation: zh, dateLocale: zhDates },
};
