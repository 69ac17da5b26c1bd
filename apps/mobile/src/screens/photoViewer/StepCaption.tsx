import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useCardStyle } from '../../components/Card';
import { Entering } from '../../components/Entering';
import { StepBadge } from '../../components/StepBadge';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBottomInset } from '../../hooks/useBottomInset';
import { spacing } from '../../theme/layout';

export function StepCaption({ text, stepNumber }: { text: string; stepNumber: number }): ReactNode {
  const cardStyle = useCardStyle();
  const bottom = useBottomInset();
  useAnnouncement(text);
  return (
    <Entering style={[cardStyle, styles.caption, { bottom }]}>
      <StepBadge stepNumber={stepNumber} hasRegion isHighlighted />
      <Text variant="bodyStrong" style={styles.text}>
        {text}
      </Text>
    </Entering>
  );
}

const styles = StyleSheet.create({
  caption: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    pointerEvents: 'none',
  },
  text: { flex: 1 },
});
