import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from '../../theme/layout';
import { createThemedStyles } from '../../theme/useTheme';
import { Icon } from '../Icon';
import { MediaImageXmark } from '../icons';
import { Text } from '../Text';

/** Fills its parent in place of a photo whose file cannot be read. */
export function MissingPhoto({ hasCaption = false }: { hasCaption?: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={t('photo.missing')} style={styles.placeholder}>
      <Icon icon={MediaImageXmark} color="textMuted" size={32} />
      {hasCaption && (
        <Text variant="small" color="textSecondary" align="center">
          {t('photo.missing')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    backgroundColor: colors.surfaceMuted,
  },
}));
