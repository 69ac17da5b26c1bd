import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type ActivityIndicatorProps, StyleSheet, View } from 'react-native';

import { useColors } from '../theme/useTheme';

export function Spinner({
  size,
  style,
}: Pick<ActivityIndicatorProps, 'size' | 'style'>): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  // The native indicator ignores `aria-label`, so a view carries it.
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.container, style]}
    >
      <ActivityIndicator size={size} color={colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { justifyContent: 'center' } });
