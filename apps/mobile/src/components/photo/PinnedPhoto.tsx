import { type ReactNode, useEffect } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { frameOverview, frameRegion, type Viewport } from '../../domain/photoFraming';
import type { Photo } from '../../domain/plan';
import { projectRegion } from '../../domain/region';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { durationsMs } from '../../theme/motion';
import { useIsMotionReduced } from '../../theme/ReducedMotionProvider';
import { createThemedStyles } from '../../theme/useTheme';
import type { Marker } from './markers';
import { PhotoCanvas } from './PhotoCanvas';
import { PhotoBackdrop } from './PhotoImage';
import { RegionHighlight } from './RegionHighlight';

const ZOOM_TIMING = { duration: durationsMs.zoom, easing: Easing.out(Easing.cubic) };

type ContentProps = {
  photo: Photo;
  markers: Marker[];
  /** The step to zoom to. Without one, or when it has no marker, the overview shows. */
  selectedStepId?: string | null;
  onMarkerPress?: (stepId: string) => void;
};

type PinnedPhotoProps = ContentProps & {
  topInset?: number;
  bottomInset?: number;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** A photo that frames its markers, or zooms to the region of the selected step. */
export function PinnedPhoto({
  topInset = 0,
  bottomInset = 0,
  style,
  children,
  ...content
}: PinnedPhotoProps): ReactNode {
  const styles = useStyles();
  const [size, handleLayout] = useLayoutSize();
  return (
    <View testID="photo-viewport" onLayout={handleLayout} style={[styles.viewport, style]}>
      <PhotoBackdrop uri={content.photo.uri} />
      {size && <FramedContent {...content} viewport={{ ...size, topInset, bottomInset }} />}
      {children}
    </View>
  );
}

function FramedContent({
  photo,
  markers,
  selectedStepId,
  onMarkerPress,
  viewport,
}: ContentProps & { viewport: Viewport }): ReactNode {
  const isMotionReduced = useIsMotionReduced();
  const selectedMarker = markers.find((marker) => marker.stepId === selectedStepId);
  const regions = markers.map((marker) => marker.region);
  const targetRect = selectedMarker
    ? frameRegion(photo, viewport, selectedMarker.region)
    : frameOverview(photo, viewport, regions);

  const photoRect = useSharedValue(targetRect);
  const { x, y, width, height } = targetRect;
  useEffect(() => {
    const rect = { x, y, width, height };
    photoRect.set(isMotionReduced ? rect : withTiming(rect, ZOOM_TIMING));
  }, [photoRect, isMotionReduced, x, y, width, height]);

  return (
    <PhotoCanvas
      photo={photo}
      photoRect={photoRect}
      markers={selectedMarker ? [] : markers}
      onMarkerPress={onMarkerPress}
    >
      {selectedMarker && (
        <RegionHighlight
          key={selectedMarker.stepId}
          rect={projectRegion(selectedMarker.region, targetRect)}
          viewport={viewport}
          stepNumber={selectedMarker.stepNumber}
        />
      )}
    </PhotoCanvas>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewport: { overflow: 'hidden', backgroundColor: colors.surfaceMuted },
}));
