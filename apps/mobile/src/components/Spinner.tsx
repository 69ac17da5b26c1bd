import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';

import { useColors } from '../theme/useTheme';

export function Spinner(props: Pick<ActivityIndicatorProps, 'size' | 'style'>): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      color={colors.accent}
      {...props}
    />
  );
}
