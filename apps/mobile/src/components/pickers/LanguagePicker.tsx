import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LANGUAGE_SETTINGS, type LanguageSetting } from '../../domain/language';
import { LOCALES } from '../../i18n/locales';
import { useResolvedLanguage } from '../../i18n/useResolvedLanguage';
import { sizes, spacing } from '../../theme/layout';
import { CheckCircle } from '../CheckCircle';
import { ListGroup } from '../ListGroup';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { PickerProps } from './pickerProps';

export function LanguagePicker({ value, onChange }: PickerProps<LanguageSetting>): ReactNode {
  const { t } = useTranslation();
  const deviceLanguage = useResolvedLanguage('device');
  return (
    <ListGroup role="radiogroup" aria-label={t('settings.language')}>
      {LANGUAGE_SETTINGS.map((setting) => {
        const name = setting === 'device' ? t('languages.device') : LOCALES[setting].nativeName;
        const translatedName = t(`languages.${setting === 'device' ? deviceLanguage : setting}`);
        return (
          <Touchable
            key={setting}
            role="radio"
            aria-label={name}
            aria-checked={setting === value}
            onPress={() => onChange(setting)}
            style={styles.row}
          >
            <View style={styles.names}>
              <Text variant="bodyStrong">{name}</Text>
              {translatedName !== name && (
                <Text variant="small" color="textMuted">
                  {translatedName}
                </Text>
              )}
            </View>
            <CheckCircle isChecked={setting === value} />
          </Touchable>
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.listRow + spacing.xs,
    padding: spacing.xs,
  },
  names: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
});
