import { type ReactNode, useState } from 'react';

import { DEFAULT_PREFERENCES, type Preferences } from '../../domain/settings';
import { LanguageProvider } from '../../i18n/LanguageProvider';
import { useSettingsStore } from '../../state/StoresProvider';
import { useWriteGuard } from '../common/useWriteGuard';
import { OnboardingCards } from './OnboardingCards';

export function OnboardingScreen(): ReactNode {
  const [preferences, setPreferences] = useState(DEFAULT_PREFERENCES);
  const completeOnboarding = useSettingsStore((state) => state.completeOnboarding);
  const guardWrite = useWriteGuard();

  function savePreferences(chosenPreferences: Preferences): void {
    void guardWrite(completeOnboarding(chosenPreferences));
  }

  // The cards switch to a language as soon as it is chosen, before it is saved.
  return (
    <LanguageProvider setting={preferences.language}>
      <OnboardingCards
        preferences={preferences}
        onChange={(change) => setPreferences({ ...preferences, ...change })}
        onFinish={() => savePreferences(preferences)}
        onSkip={() => savePreferences(DEFAULT_PREFERENCES)}
      />
    </LanguageProvider>
  );
}
