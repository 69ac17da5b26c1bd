import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { MediaImage } from '../../components/icons';
import { radii, spacing } from '../../theme/layout';
import { createThemedStyles } from '../../theme/useTheme';

/** Replaces the preview when the camera cannot be used, and offers the picker instead. */
export function CameraFallback({
  onChoosePhoto,
  children,
}: {
  onChoosePhoto: () => void;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.panel}>{children}</View>
      <Button
        variant="secondary"
        icon={MediaImage}
        label={t('capture.choosePhotoInstead')}
        onPress={onChoosePhoto}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.gutter },
  panel: {
    flex: 1,
    maxHeight: 480,
    borderRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
}));
