import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { photoColors, shadows } from '../../theme/colors';
import { radii, sizes } from '../../theme/layout';
import { maxFontScales } from '../../theme/typography';
import { Entering } from '../Entering';
import { Check } from '../icons';
import { Text } from '../Text';
import type { Marker } from './markers';

/** The size of the largest marker, that of the next step. */
export const MARKER_BOX_SIZE = sizes.marker + 6;

export function MarkerDot({ stepNumber, state }: Pick<Marker, 'stepNumber' | 'state'>): ReactNode {
  return (
    <Entering entrance="pop" style={[styles.dot, styles[state]]}>
      {state === 'done' ? (
        <Check width={18} height={18} color={photoColors.marker} strokeWidth={2.4} />
      ) : (
        <Text
          variant="smallBold"
          maxFontSizeMultiplier={maxFontScales.constrained}
          style={state === 'next' ? styles.nextNumber : styles.pendingNumber}
        >
          {stepNumber}
        </Text>
      )}
    </Entering>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: sizes.marker,
    height: sizes.marker,
    margin: (MARKER_BOX_SIZE - sizes.marker) / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: photoColors.marker,
    boxShadow: shadows.marker,
  },
  pending: { backgroundColor: photoColors.marker },
  next: {
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    margin: 0,
    backgroundColor: photoColors.nextMarker,
  },
  done: { backgroundColor: photoColors.doneMarker },
  pendingNumber: { color: photoColors.markerText },
  nextNumber: { color: photoColors.marker },
});
