import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '../hooks/useBottomInset';
import { useDoubleTapGuard } from '../hooks/useDoubleTapGuard';
import { sizes, spacing } from '../theme/layout';
import { createThemedStyles } from '../theme/useTheme';

type ContainerProps = { children: ReactNode };

export function Screen({ children }: ContainerProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.screen, { paddingTop: insets.top }]}>{children}</View>;
}

export function ScreenHeader({ children }: ContainerProps): ReactNode {
  const styles = useStyles();
  return <View style={styles.header}>{children}</View>;
}

/** Fills the space between header and footer, and scrolls when its content needs more. */
export function ScreenBody({
  contentContainerStyle,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.body, contentContainerStyle]}
      {...props}
    />
  );
}

type ScreenFooterProps = ContainerProps & {
  /**
   * Names what the buttons currently do. Taps are ignored briefly after it changes, so that the
   * second tap of a double tap does not hit the button that replaced the first.
   */
  actionKey?: string;
};

export function ScreenFooter({ actionKey, children }: ScreenFooterProps): ReactNode {
  const isIgnoringTaps = useDoubleTapGuard(actionKey);
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <View
      style={[
        styles.footer,
        { paddingBottom: bottomInset },
        isIgnoringTaps && styles.nonInteractive,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    minHeight: sizes.header,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
  body: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter },
  nonInteractive: { pointerEvents: 'box-only' },
  footer: { gap: spacing.md, paddingTop: spacing.md, paddingHorizontal: spacing.gutter },
}));
