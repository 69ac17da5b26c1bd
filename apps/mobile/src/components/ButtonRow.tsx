import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/layout';

/** Two buttons side by side. When their labels do not fit, they stack with `primary` on top. */
export function ButtonRow({
  secondary,
  primary,
}: {
  secondary: ReactNode;
  primary: ReactNode;
}): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.secondary}>{secondary}</View>
      <View style={styles.primary}>{primary}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  secondary: { flexGrow: 1, maxWidth: '100%' },
  primary: { flexGrow: 12, maxWidth: '100%' },
});
