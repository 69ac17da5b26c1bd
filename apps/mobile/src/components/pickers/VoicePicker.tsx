import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Voice, VOICES } from '../../domain/settings';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { CheckCircle } from '../CheckCircle';
import { Mascot } from '../mascot/Mascot';
import { OptionCard, OptionCardGroup } from '../OptionCard';
import type { PickerProps } from './pickerProps';

export function VoicePicker({ value, onChange }: PickerProps<Voice>): ReactNode {
  const { t } = useTranslation();
  const mascotSize = useIsCompactLayout() ? 48 : 74;
  return (
    <OptionCardGroup label={t('settings.voice')}>
      {VOICES.map((voice) => (
        <OptionCard
          key={voice}
          title={t(`voices.${voice}.name`)}
          description={t(`voices.${voice}.sample`)}
          leading={<Mascot face={voice} size={mascotSize} />}
          trailing={<CheckCircle isChecked={voice === value} />}
          isSelected={voice === value}
          onSelect={() => onChange(voice)}
        />
      ))}
    </OptionCardGroup>
  );
}
