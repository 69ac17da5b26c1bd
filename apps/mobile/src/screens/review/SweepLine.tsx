import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { VerticalGradient } from '../../components/photo/VerticalGradient';
import { photoColors } from '../../theme/colors';
import { durationsMs } from '../../theme/motion';
import { useIsMotionReduced } from '../../theme/ReducedMotionProvider';

const SWEEP_ANIMATION = {
  animationName: {
    from: { opacity: 1, transform: [{ translateY: '-100%' }] },
    '85%': { opacity: 1 },
    to: { opacity: 0, transform: [{ translateY: '0%' }] },
  },
  animationDuration: durationsMs.sweep,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} as const;

/** A line that sweeps down its parent. Under reduce motion the status text alone shows progress. */
export function SweepLine(): ReactNode {
  if (useIsMotionReduced()) return null;
  return (
    <Animated.View testID="sweep-line" style={[styles.layer, SWEEP_ANIMATION]}>
      <View style={styles.trail}>
        <VerticalGradient color={photoColors.marker} topOpacity={0} bottomOpacity={0.4} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'none' },
  trail: { height: 96, borderBottomWidth: 3, borderColor: photoColors.marker },
});
