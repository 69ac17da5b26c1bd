import { type ReactNode, useEffect } from 'react';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBottomInset } from '../../hooks/useBottomInset';
import { shadows } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/layout';
import { durationsMs } from '../../theme/motion';
import { maxFontScales } from '../../theme/typography';
import { createThemedStyles } from '../../theme/useTheme';
import { Button } from '../Button';
import { Entering } from '../Entering';
import { Mascot } from '../mascot/Mascot';
import type { MascotFace } from '../mascot/mascotFaces';
import { Text } from '../Text';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 10_000;

/** `top` is clear of the keyboard and the shutter, `aboveButtons` of the tab bar and a footer. */
export type ToastPlacement = 'top' | 'aboveButtons' | 'bottom';

export type ToastContent = {
  message: string;
  face: MascotFace;
  /** What a screen reader says, when that is more than `message`. */
  announcement?: string;
  placement?: ToastPlacement;
  action?: { label: string; onPress: () => void };
};

export function Toast({
  message,
  face,
  announcement = message,
  placement = 'aboveButtons',
  action,
  onHide,
}: ToastContent & { onHide: () => void }): ReactNode {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + sizes.header + spacing.xs;
  const bottom = useBottomInset();
  const positions = {
    top: { top },
    aboveButtons: { bottom: bottom + sizes.tabBar },
    bottom: { bottom },
  };
  useAnnouncement(announcement);

  useEffect(() => {
    const timer = setTimeout(onHide, action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [action, onHide]);

  function handleActionPress(): void {
    onHide();
    action?.onPress();
  }

  return (
    <Animated.View
      exiting={FadeOut.duration(durationsMs.exit)}
      style={[styles.container, positions[placement], !action && styles.nonInteractive]}
    >
      <Entering role="status" style={styles.toast}>
        <Mascot face={face} size={44} />
        <Text
          variant="smallStrong"
          color="background"
          maxFontSizeMultiplier={maxFontScales.large}
          style={styles.message}
        >
          {message}
        </Text>
        {action && (
          <Button variant="surface" size="small" label={action.label} onPress={handleActionPress} />
        )}
      </Entering>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  nonInteractive: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  message: { flex: 1 },
}));
