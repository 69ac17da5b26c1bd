import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';

import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { durationsMs } from '../../theme/motion';
import { createThemedStyles } from '../../theme/useTheme';
import { Entering } from '../Entering';

type OverlayFrameProps = { title: string; onDismiss: () => void; children: ReactNode };

/** Dims the screen, and dismisses on a tap outside, Android's back button or VoiceOver's escape. */
export function OverlayFrame({ title, onDismiss, children }: OverlayFrameProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(title);
  useAndroidBackButton(onDismiss);

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={onDismiss}
      exiting={FadeOut.duration(durationsMs.exit)}
      style={StyleSheet.absoluteFill}
    >
      <Entering entrance="fade" style={StyleSheet.absoluteFill}>
        <Pressable
          testID="backdrop"
          accessible={false}
          importantForAccessibility="no"
          tabIndex={-1}
          onPress={onDismiss}
          style={styles.backdrop}
        />
      </Entering>
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
}));
