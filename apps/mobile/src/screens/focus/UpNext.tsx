import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import type { Step } from '../../domain/plan';
import { radii, sizes, spacing } from '../../theme/layout';
import { createThemedStyles } from '../../theme/useTheme';

export function UpNext({ step }: { step: Step | undefined }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <Text variant="overline" color="textMuted">
        {step ? t('focus.upNext') : t('focus.lastStep')}
      </Text>
      {step && (
        <Text variant="smallStrong" numberOfLines={1} style={styles.text}>
          {step.text}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.banner,
    backgroundColor: colors.surfaceMuted,
  },
  text: { flex: 1 },
}));
