import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';

import type { Marker } from '../../components/photo/markers';
import { PhotoCanvas } from '../../components/photo/PhotoCanvas';
import { getContainedRect, type Size } from '../../domain/geometry';
import type { Photo } from '../../domain/plan';
import { durationsMs } from '../../theme/motion';
import { useIsMotionReduced } from '../../theme/ReducedMotionProvider';
import { constrainRect, scaleRect } from './zoomGeometry';

const MAX_ZOOM = 6;
const DOUBLE_TAP_ZOOM = 2.5;

type ZoomablePhotoProps = {
  photo: Photo;
  viewport: Size;
  markers: Marker[];
  onMarkerPress: (stepId: string) => void;
};

export function ZoomablePhoto({
  photo,
  viewport,
  markers,
  onMarkerPress,
}: ZoomablePhotoProps): ReactNode {
  const duration = useIsMotionReduced() ? 0 : durationsMs.zoom;
  const fittedRect = getContainedRect(photo, viewport);
  const photoRect = useSharedValue(fittedRect);

  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const rect = photoRect.get();
      const width = clamp(rect.width * scaleChange, fittedRect.width, fittedRect.width * MAX_ZOOM);
      photoRect.set(
        constrainRect(scaleRect(rect, width / rect.width, { x: focalX, y: focalY }), viewport),
      );
    });

  const pan = Gesture.Pan()
    .withTestId('pan')
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y, width, height } = photoRect.get();
      photoRect.set(constrainRect({ x: x + changeX, y: y + changeY, width, height }, viewport));
    });

  const doubleTap = Gesture.Tap()
    .withTestId('double-tap')
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const isZoomed = photoRect.get().width > fittedRect.width + 1;
      const zoomedRect = constrainRect(scaleRect(fittedRect, DOUBLE_TAP_ZOOM, { x, y }), viewport);
      photoRect.set(withTiming(isZoomed ? fittedRect : zoomedRect, { duration }));
    });

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <PhotoCanvas
          photo={photo}
          photoRect={photoRect}
          markers={markers}
          onMarkerPress={onMarkerPress}
        />
      </View>
    </GestureDetector>
  );
}
