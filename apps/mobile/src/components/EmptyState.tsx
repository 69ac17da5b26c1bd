import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { radii, spacing } from '../theme/layout';
import { createThemedStyles } from '../theme/useTheme';
import { Mascot } from './mascot/Mascot';
import type { MascotFace } from './mascot/mascotFaces';
import { ScreenBody } from './Screen';
import { Text } from './Text';

type EmptyStateProps = {
  face: MascotFace;
  hasMascotCircle?: boolean;
  title: string;
  message: string;
  /** The buttons that lead out of this state. */
  children?: ReactNode;
};

/** Fills an area that has nothing to show, or that failed to load. */
export function EmptyState({
  face,
  hasMascotCircle = false,
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  useAnnouncement(title);
  return (
    <ScreenBody contentContainerStyle={styles.content}>
      <View
        style={
          hasMascotCircle && [
            styles.mascotCircle,
            { padding: isCompact ? spacing.lg : spacing.xxl },
          ]
        }
      >
        <Mascot face={face} size={isCompact ? 64 : 128} />
      </View>
      <Text role="heading" variant={isCompact ? 'heading' : 'title'} align="center">
        {title}
      </Text>
      <Text
        variant={isCompact ? 'small' : 'body'}
        color="textSecondary"
        align="center"
        style={styles.message}
      >
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </ScreenBody>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  mascotCircle: {
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.accentSoft,
  },
  message: { maxWidth: 300 },
  actions: { gap: spacing.sm, minWidth: 200, maxWidth: '100%', marginTop: spacing.md },
}));
