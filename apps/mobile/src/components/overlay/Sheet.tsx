import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useBottomInset } from '../../hooks/useBottomInset';
import { radii, sizes, spacing } from '../../theme/layout';
import { createThemedStyles } from '../../theme/useTheme';
import { Entering } from '../Entering';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { OverlayFrame } from './OverlayFrame';
import { useOverlay } from './OverlayProvider';

const DISMISS_DRAG_DISTANCE = 80;

/** A bottom sheet. Dragging its header down, or tapping its handle, closes it. */
export function Sheet({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { closeOverlay } = useOverlay();
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();

  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DRAG_DISTANCE) scheduleOnRN(closeOverlay);
      else dragOffset.set(withTiming(0));
    });

  return (
    <OverlayFrame title={title} onDismiss={closeOverlay}>
      <View style={[styles.container, { paddingTop: topInset + spacing.lg }]}>
        <Entering entrance="slide" style={styles.entrance}>
          <Animated.View style={[styles.sheet, dragStyle]}>
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <Text role="heading" variant="heading">
                  {title}
                </Text>
                <Touchable
                  role="button"
                  aria-label={t('common.close')}
                  onPress={closeOverlay}
                  style={styles.handleButton}
                >
                  <View style={styles.handle} />
                </Touchable>
              </View>
            </GestureDetector>
            <ScrollView
              alwaysBounceVertical={false}
              contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
            >
              {children}
            </ScrollView>
          </Animated.View>
        </Entering>
      </View>
    </OverlayFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', pointerEvents: 'box-none' },
  entrance: { flexShrink: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  header: { paddingHorizontal: spacing.xl, paddingTop: spacing.xxl, paddingBottom: spacing.lg },
  handleButton: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    height: sizes.touchTarget,
    padding: spacing.md,
  },
  handle: {
    width: 40,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
    opacity: 0.4,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
}));
