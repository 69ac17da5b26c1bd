import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme/layout';

/** The space below the lowest control: the safe area, or a margin on a phone without one. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** The space at the bottom of a tab's screen that the floating tab bar covers. */
export function useTabBarInset(): number {
  return useBottomInset() + sizes.tabBar + spacing.md;
}
