import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/useTheme';

/** A thick border drawn over a card's own, so that selecting the card moves none of its content. */
export function SelectionOutline({
  color,
  radius,
}: {
  color: ColorName;
  radius: number;
}): ReactNode {
  const colors = useColors();
  return <View style={[styles.outline, { borderColor: colors[color], borderRadius: radius }]} />;
}

const styles = StyleSheet.create({
  outline: { position: 'absolute', inset: -1, borderWidth: 2, pointerEvents: 'none' },
});
