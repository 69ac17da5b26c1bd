import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { Path, Svg } from 'react-native-svg';

import type { Rect, Size } from '../../domain/geometry';
import { photoColors } from '../../theme/colors';
import { durationsMs } from '../../theme/motion';
import { Entering } from '../Entering';
import { MARKER_BOX_SIZE, MarkerDot } from './MarkerDot';

const MAX_CORNER_RADIUS = 14;

type RegionHighlightProps = { rect: Rect; viewport: Size; stepNumber: number };

/** Outlines `rect`, puts the step's marker on its corner, and dims the rest of the viewport. */
export function RegionHighlight({ rect, viewport, stepNumber }: RegionHighlightProps): ReactNode {
  const { t } = useTranslation();
  const radius = Math.min(MAX_CORNER_RADIUS, rect.width / 2, rect.height / 2);
  const viewportPath = `M0 0H${viewport.width}V${viewport.height}H0Z`;
  const position = { left: rect.x, top: rect.y };

  return (
    <Animated.View exiting={FadeOut.duration(durationsMs.exit)} style={styles.layer}>
      <Entering entrance="fade" style={styles.layer}>
        <Svg width={viewport.width} height={viewport.height}>
          <Path
            d={viewportPath + getRoundedRectPath(rect, radius)}
            fill={photoColors.scrim}
            fillRule="evenodd"
          />
        </Svg>
        <View
          accessible
          role="img"
          aria-label={t('photo.region', { stepNumber })}
          style={[
            styles.outline,
            position,
            { width: rect.width, height: rect.height, borderRadius: radius },
          ]}
        />
        <View aria-hidden style={[styles.marker, position]}>
          <MarkerDot stepNumber={stepNumber} state="next" />
        </View>
      </Entering>
    </Animated.View>
  );
}

function getRoundedRectPath({ x, y, width, height }: Rect, radius: number): string {
  const right = x + width;
  const bottom = y + height;
  const arc = `A${radius} ${radius} 0 0 1`;
  return [
    `M${x + radius} ${y}`,
    `H${right - radius}${arc} ${right} ${y + radius}`,
    `V${bottom - radius}${arc} ${right - radius} ${bottom}`,
    `H${x + radius}${arc} ${x} ${bottom - radius}`,
    `V${y + radius}${arc} ${x + radius} ${y}Z`,
  ].join('');
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  outline: { position: 'absolute', borderWidth: 3, borderColor: photoColors.marker },
  marker: { position: 'absolute', margin: -MARKER_BOX_SIZE / 2 },
});
