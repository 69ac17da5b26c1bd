import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatRelative } from 'date-fns/formatRelative';

import type { Language } from '../domain/language';
import { LOCALES } from './locales';

/** Returns "Today", "Yesterday", a weekday within the last week, or else the date. */
export function formatDay(isoDate: string, now: Date, language: Language): string {
  const { translation, dateLocale } = LOCALES[language];
  const daysAgo = differenceInCalendarDays(now, isoDate);
  if (daysAgo === 0) return translation.dates.today;
  if (daysAgo === 1) return translation.dates.yesterday;
  const day = format(isoDate, daysAgo > 0 && daysAgo < 7 ? 'cccc' : 'PP', { locale: dateLocale });
  return day.charAt(0).toUpperCase() + day.slice(1);
}

/** Returns text for the middle of a sentence, such as "today at 9:41 AM", or the date after a week. */
export function formatDayAndTime(isoDate: string, now: Date, language: Language): string {
  return formatRelative(isoDate, now, { locale: LOCALES[language].dateLocale });
}
