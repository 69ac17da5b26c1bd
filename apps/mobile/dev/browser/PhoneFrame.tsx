import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { shadows } from '../../src/theme/colors';
import { radii } from '../../src/theme/layout';
import { createThemedStyles } from '../../src/theme/useTheme';

const MAX_PHONE_WIDTH = 500;

/** Shows the app at phone size in a wide browser window. */
export function PhoneFrame({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const isWide = useWindowDimensions().width > MAX_PHONE_WIDTH;
  return (
    <View style={styles.page}>
      <View style={[styles.content, isWide && styles.phone]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.border },
  content: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  phone: {
    alignSelf: 'center',
    width: 390,
    maxHeight: 844,
    borderRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
}));
