import { useEffect, useState } from 'react';

import { formatDay } from '../../i18n/dates';
import { useLanguage } from '../../i18n/LanguageProvider';
import { subscribeToForeground } from '../../services/appLifecycle';

/** Returns a label such as "Today", which stays right when the app comes back days later. */
export function useDayLabel(isoDate: string): string {
  const language = useLanguage();
  const [now, setNow] = useState(() => new Date());
  useEffect(() => subscribeToForeground(() => setNow(new Date())), []);
  return formatDay(isoDate, now, language);
}
