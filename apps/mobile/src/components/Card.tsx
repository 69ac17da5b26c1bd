import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { radii } from '../theme/layout';
import { createThemedStyles } from '../theme/useTheme';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const cardStyle = useCardStyle();
  return <View style={[cardStyle, style]} {...props} />;
}

/** The look of a card, for a control that is one. */
export function useCardStyle(): ViewStyle {
  return useStyles().card;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
