import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { getContainedRect, type Rect } from '../../domain/geometry';
import type { Photo } from '../../domain/plan';
import { getMarkerZIndex, type Marker } from './markers';
import { MissingPhoto } from './MissingPhoto';
import { PhotoImage } from './PhotoImage';
import { PhotoMarker } from './PhotoMarker';

/** The photo is laid out once inside this size, in points, and then only transformed. */
const LAYOUT_BOUNDS = { width: 800, height: 800 };

type PhotoCanvasProps = {
  photo: Photo;
  /** Where the whole photo lies. The UI thread reads it, so moving the photo needs no render. */
  photoRect: SharedValue<Rect>;
  markers: Marker[];
  onMarkerPress?: (stepId: string) => void;
  /** Drawn above the photo, unless the photo is missing. */
  children?: ReactNode;
};

/** Draws a photo and its markers. Its parent decides where the photo lies. */
export function PhotoCanvas({
  photo,
  photoRect,
  markers,
  onMarkerPress,
  children,
}: PhotoCanvasProps): ReactNode {
  const [isMissing, setIsMissing] = useState(false);
  const layoutRect = getContainedRect(photo, LAYOUT_BOUNDS);
  const layoutWidth = Math.ceil(layoutRect.width);
  const layoutHeight = Math.ceil(layoutRect.height);

  const transformStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = photoRect.get();
    return {
      transform: [
        { translateX: x + (width - layoutWidth) / 2 },
        { translateY: y + (height - layoutHeight) / 2 },
        { scaleX: width / layoutWidth },
        { scaleY: height / layoutHeight },
      ],
    };
  });

  if (isMissing) return <MissingPhoto hasCaption />;

  return (
    <View style={styles.canvas}>
      <Animated.View
        testID="photo"
        style={[styles.photo, { width: layoutWidth, height: layoutHeight }, transformStyle]}
      >
        <PhotoImage
          uri={photo.uri}
          contentFit="fill"
          allowDownscaling={false}
          onError={() => setIsMissing(true)}
        />
      </Animated.View>
      {markers.map((marker) => (
        <PhotoMarker
          key={marker.stepId}
          {...marker}
          photoRect={photoRect}
          zIndex={getMarkerZIndex(marker, markers)}
          onPress={onMarkerPress}
        />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
  photo: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
