import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { Check } from '../../components/icons';
import { Text } from '../../components/Text';
import type { Progress } from '../../domain/progress';
import { photoColors } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { maxFontScales } from '../../theme/typography';

const ICON_SIZE = 14;

/** A plan's progress, on the bottom left corner of its thumbnail. */
export function ProgressPill({
  progress: { doneCount, totalCount },
}: {
  progress: Progress;
}): ReactNode {
  const { t } = useTranslation();
  const isCompleted = doneCount === totalCount;
  const color = isCompleted ? photoColors.marker : photoColors.markerText;
  return (
    <View style={[styles.pill, isCompleted && styles.completedPill]}>
      {isCompleted ? (
        <Check width={ICON_SIZE} height={ICON_SIZE} color={color} strokeWidth={2.6} />
      ) : (
        <ProgressPie fraction={doneCount / totalCount} />
      )}
      <Text
        variant="captionBold"
        maxFontSizeMultiplier={maxFontScales.constrained}
        style={{ color }}
      >
        {isCompleted ? t('library.done') : `${doneCount}/${totalCount}`}
      </Text>
    </View>
  );
}

/** A unit circle with a sector that starts at 12 o'clock. */
function ProgressPie({ fraction }: { fraction: number }): ReactNode {
  const angle = 2 * Math.PI * fraction;
  const largeArcFlag = fraction > 0.5 ? 1 : 0;
  const arcEnd = `${Math.sin(angle).toFixed(3)} ${(-Math.cos(angle)).toFixed(3)}`;
  return (
    <Svg width={ICON_SIZE} height={ICON_SIZE} viewBox="-1 -1 2 2">
      <Circle r={1} fill={photoColors.progressTrack} />
      <Path d={`M0 0V-1A1 1 0 ${largeArcFlag} 1 ${arcEnd}Z`} fill={photoColors.doneMarker} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minHeight: 26,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
    backgroundColor: photoColors.marker,
  },
  completedPill: { backgroundColor: photoColors.doneMarker },
});
