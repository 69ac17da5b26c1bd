import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { STEP_SIZES, type StepSize } from '../../domain/settings';
import { CheckCircle } from '../CheckCircle';
import { Running, Walking } from '../icons';
import { IconTile, type TonedIcon } from '../IconTile';
import { OptionCard, OptionCardGroup } from '../OptionCard';
import type { PickerProps } from './pickerProps';

const STEP_SIZE_ICONS: Record<StepSize, TonedIcon> = {
  big: { icon: Running, tone: 'orange' },
  tiny: { icon: Walking, tone: 'violet' },
};

export function StepSizePicker({ value, onChange }: PickerProps<StepSize>): ReactNode {
  const { t } = useTranslation();
  return (
    <OptionCardGroup label={t('settings.stepSize')}>
      {STEP_SIZES.map((stepSize) => (
        <OptionCard
          key={stepSize}
          title={t(`stepSizes.${stepSize}.name`)}
          description={t(`stepSizes.${stepSize}.description`)}
          leading={<IconTile {...STEP_SIZE_ICONS[stepSize]} />}
          trailing={<CheckCircle isChecked={stepSize === value} />}
          isSelected={stepSize === value}
          onSelect={() => onChange(stepSize)}
        />
      ))}
    </OptionCardGroup>
  );
}
