import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '../../components/Touchable';
import { brandColor } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { createThemedStyles } from '../../theme/useTheme';

export function Shutter({
  isDisabled,
  onPress,
}: {
  isDisabled: boolean;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      aria-label={t('capture.shutter')}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.ring}
    >
      <View style={[styles.center, isDisabled && styles.disabledCenter]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: {
    width: 78,
    height: 78,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.text,
  },
  center: { flex: 1, borderRadius: radii.pill, backgroundColor: brandColor },
  disabledCenter: { opacity: 0.5 },
}));
