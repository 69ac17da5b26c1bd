import { type ReactNode, useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import Animated, { FadeOut } from 'react-native-reanimated';

import type { Voice } from '../../domain/settings';
import { createRequiredContext } from '../../hooks/createRequiredContext';
import { useKeyedState } from '../../hooks/useKeyedState';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { confettiColors, shadows } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { useIsMotionReduced } from '../../theme/ReducedMotionProvider';
import { createThemedStyles } from '../../theme/useTheme';
import { Entering } from '../Entering';
import { Icon } from '../Icon';
import { Check } from '../icons';

const DURATIONS_MS = { confetti: 3400, check: 1400 };

const [CelebrationContext, useCelebration] =
  createRequiredContext<(voice: Voice) => void>('CelebrationProvider');

export { useCelebration };

/** Plays the completion animation above every screen, so that it continues when Focus closes. */
export function CelebrationProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useIsMotionReduced();
  const [size, handleLayout] = useLayoutSize();
  const [celebration, setCelebration] = useKeyedState<keyof typeof DURATIONS_MS>();

  const playCelebration = useCallback(
    (voice: Voice) => setCelebration(voice === 'quiet' || isMotionReduced ? 'check' : 'confetti'),
    [isMotionReduced, setCelebration],
  );

  useEffect(() => {
    if (!celebration.value) return undefined;
    const timer = setTimeout(() => setCelebration(null), DURATIONS_MS[celebration.value]);
    return () => clearTimeout(timer);
  }, [celebration, setCelebration]);

  return (
    <CelebrationContext value={playCelebration}>
      {children}
      <View onLayout={handleLayout} style={styles.layer}>
        {celebration.value === 'confetti' && (
          <View key={celebration.key} testID="confetti" style={StyleSheet.absoluteFill}>
            <ConfettiCannon
              count={90}
              origin={{ x: (size?.width ?? 0) / 2, y: 0 }}
              colors={confettiColors}
              fadeOut
            />
          </View>
        )}
        {celebration.value === 'check' && (
          <Animated.View key={celebration.key} testID="completion-check" exiting={FadeOut}>
            <Entering entrance="pop" style={styles.check}>
              <Icon icon={Check} color="background" size={48} />
            </Entering>
          </Animated.View>
        )}
      </View>
    </CelebrationContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    paddingTop: '36%',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  check: {
    padding: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.success,
    boxShadow: shadows.floating,
  },
}));
