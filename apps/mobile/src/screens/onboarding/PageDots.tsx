import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii } from '../../theme/layout';
import { createThemedStyles } from '../../theme/useTheme';

/** Centres itself in its parent, whatever the width of its siblings. */
export function PageDots({
  pageIndex,
  pageCount,
}: {
  pageIndex: number;
  pageCount: number;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('onboarding.position', { cardNumber: pageIndex + 1, cardCount: pageCount })}
      style={styles.dots}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === pageIndex && styles.currentDot]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dots: {
    position: 'absolute',
    left: '42%',
    right: '42%',
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 6,
  },
  dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  currentDot: { width: 20, backgroundColor: colors.text },
}));
