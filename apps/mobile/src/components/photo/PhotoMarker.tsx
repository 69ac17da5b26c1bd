import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { Rect } from '../../domain/geometry';
import { getRegionCenter } from '../../domain/region';
import { Touchable } from '../Touchable';
import { MARKER_BOX_SIZE, MarkerDot } from './MarkerDot';
import type { Marker } from './markers';

type PhotoMarkerProps = Marker & {
  photoRect: SharedValue<Rect>;
  zIndex: number;
  onPress?: (stepId: string) => void;
};

/** Follows the centre of its region as the photo moves, and keeps its own size. */
export const PhotoMarker = memo(function PhotoMarker({
  stepId,
  stepNumber,
  region,
  state,
  photoRect,
  zIndex,
  onPress,
}: PhotoMarkerProps): ReactNode {
  const { t } = useTranslation();
  const { x: centerX, y: centerY } = getRegionCenter(region);
  const positionStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = photoRect.get();
    return {
      transform: [{ translateX: x + centerX * width }, { translateY: y + centerY * height }],
    };
  });
  const dot = <MarkerDot stepNumber={stepNumber} state={state} />;

  return (
    <Animated.View aria-hidden={!onPress} style={[styles.marker, { zIndex }, positionStyle]}>
      {onPress ? (
        <Touchable
          testID="marker"
          role="button"
          aria-label={t('photo.marker', { stepNumber })}
          onPress={() => onPress(stepId)}
        >
          {dot}
        </Touchable>
      ) : (
        dot
      )}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  marker: { position: 'absolute', left: -MARKER_BOX_SIZE / 2, top: -MARKER_BOX_SIZE / 2 },
});
