import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CheckCircle } from '../../components/CheckCircle';
import { OptionCard, OptionCardGroup } from '../../components/OptionCard';
import type { PickerProps } from '../../components/pickers/pickerProps';
import { Text } from '../../components/Text';
import type { BillingPackage } from '../../services/billing';
import { maxFontScales } from '../../theme/typography';

export function PackagePicker({
  packages,
  value,
  onChange,
}: PickerProps<BillingPackage> & { packages: BillingPackage[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <OptionCardGroup label={t('paywall.packages')}>
      {packages.map((billingPackage) => {
        const { id, period, priceText, trialDays } = billingPackage;
        const unit = t(`paywall.${period}.unit`);
        return (
          <OptionCard
            key={id}
            title={t(`paywall.${period}.name`)}
            description={trialDays > 0 ? t('paywall.trial', { count: trialDays }) : undefined}
            descriptionColor="success"
            leading={<CheckCircle isChecked={id === value.id} />}
            trailing={
              <View>
                <Text
                  variant="heading"
                  align="right"
                  maxFontSizeMultiplier={maxFontScales.constrained}
                >
                  {priceText}
                </Text>
                <Text
                  variant="small"
                  color="textSecondary"
                  align="right"
                  maxFontSizeMultiplier={maxFontScales.constrained}
                >
                  {unit}
                </Text>
              </View>
            }
            trailingLabel={`${priceText} ${unit}`}
            isSelected={id === value.id}
            onSelect={() => onChange(billingPackage)}
          />
        );
      })}
    </OptionCardGroup>
  );
}
