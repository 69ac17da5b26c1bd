import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { Progress } from '../domain/progress';
import { radii, spacing } from '../theme/layout';
import { durationsMs } from '../theme/motion';
import { useIsMotionReduced } from '../theme/ReducedMotionProvider';
import { maxFontScales } from '../theme/typography';
import { createThemedStyles } from '../theme/useTheme';
import { Text } from './Text';

/** A bar and its "2 of 8" label, which fill the rest of a row. */
export function ProgressBar({ progress }: { progress: Progress }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useIsMotionReduced();
  const label = t('plan.progressCount', progress);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('plan.progress')}
      aria-valuemin={0}
      aria-valuemax={progress.totalCount}
      aria-valuenow={progress.doneCount}
      aria-valuetext={label}
      style={styles.row}
    >
      <View style={styles.track}>
        <Animated.View
          style={[
            styles.fill,
            {
              width: `${(100 * progress.doneCount) / progress.totalCount}%`,
              transitionProperty: 'width',
              transitionDuration: isMotionReduced ? 0 : durationsMs.enter,
            },
          ]}
        />
      </View>
      <Text
        variant="smallStrong"
        color="textSecondary"
        maxFontSizeMultiplier={maxFontScales.large}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  track: {
    flex: 1,
    height: 8,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.success },
  label: { fontVariant: ['tabular-nums'] },
}));
