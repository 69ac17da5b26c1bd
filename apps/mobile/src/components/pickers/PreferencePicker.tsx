import type { ReactNode } from 'react';

import type { Preferences } from '../../domain/settings';
import { LanguagePicker } from './LanguagePicker';
import { StepSizePicker } from './StepSizePicker';
import { VoicePicker } from './VoicePicker';

type PreferencePickerProps = {
  name: keyof Preferences;
  preferences: Preferences;
  onChange: (change: Partial<Preferences>) => void;
};

export function PreferencePicker({
  name,
  preferences,
  onChange,
}: PreferencePickerProps): ReactNode {
  switch (name) {
    case 'stepSize':
      return (
        <StepSizePicker
          value={preferences.stepSize}
          onChange={(stepSize) => onChange({ stepSize })}
        />
      );
    case 'voice':
      return <VoicePicker value={preferences.voice} onChange={(voice) => onChange({ voice })} />;
    case 'language':
      return (
        <LanguagePicker
          value={preferences.language}
          onChange={(language) => onChange({ language })}
        />
      );
  }
}
