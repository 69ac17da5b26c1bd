import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getContainedRect } from '../../domain/geometry';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { photoColors } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { createThemedStyles } from '../../theme/useTheme';

const SENSOR_ASPECT = { width: 3, height: 4 };
const CORNER_INSET = 18;
const CORNERS = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;

/** The largest 3:4 frame that fits, so that the preview shows all that the photo will. */
export function Viewfinder({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const [areaSize, handleLayout] = useLayoutSize();
  const frame = areaSize && getContainedRect(SENSOR_ASPECT, areaSize);
  return (
    <View onLayout={handleLayout} style={styles.area}>
      {frame && (
        <View
          style={[
            styles.frame,
            { left: frame.x, top: frame.y, width: frame.width, height: frame.height },
          ]}
        >
          {children}
          {CORNERS.map((corner, index) => (
            <View
              key={corner}
              style={[
                styles.corner,
                styles[corner],
                { transform: [{ rotate: `${90 * index}deg` }] },
              ]}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  area: { flex: 1, marginHorizontal: spacing.gutter },
  frame: {
    position: 'absolute',
    borderRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  corner: {
    position: 'absolute',
    width: 36,
    height: 36,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: radii.banner,
    borderColor: photoColors.marker,
  },
  topLeft: { top: CORNER_INSET, left: CORNER_INSET },
  topRight: { top: CORNER_INSET, right: CORNER_INSET },
  bottomRight: { bottom: CORNER_INSET, right: CORNER_INSET },
  bottomLeft: { bottom: CORNER_INSET, left: CORNER_INSET },
}));
