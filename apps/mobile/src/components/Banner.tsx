import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import type { Tone } from '../theme/colors';
import { radii, spacing } from '../theme/layout';
import { maxFontScales } from '../theme/typography';
import { useColors } from '../theme/useTheme';
import { Entering } from './Entering';
import { Icon } from './Icon';
import { type IconComponent, WarningTriangle } from './icons';
import { Text } from './Text';

type BannerProps = {
  tone: Tone;
  icon?: IconComponent;
  title?: string;
  message?: string;
  action?: ReactNode;
};

/** A note that is part of the screen's content. */
export function Banner({
  tone,
  icon = WarningTriangle,
  title,
  message,
  action,
}: BannerProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.banner, { backgroundColor: colors[`${tone}Soft`] }]}>
      <View style={styles.content}>
        <Icon icon={icon} color={tone} size={20} />
        <View style={styles.texts}>
          {title !== undefined && (
            <Text variant="smallStrong" color={tone} maxFontSizeMultiplier={maxFontScales.large}>
              {title}
            </Text>
          )}
          {message !== undefined && (
            <Text variant="small" color={tone} maxFontSizeMultiplier={maxFontScales.large}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {action !== undefined && <View style={styles.action}>{action}</View>}
    </View>
  );
}

/** A banner for something that has just happened: it animates in and is announced. */
export function AlertBanner(props: BannerProps): ReactNode {
  useAnnouncement([props.title, props.message].filter(Boolean).join('\n'));
  return (
    <Entering role="alert">
      <Banner {...props} />
    </Entering>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.banner,
  },
  // The action moves to its own line when less than `flexBasis` is left for the text.
  content: {
    flexGrow: 100,
    flexShrink: 1,
    flexBasis: 130,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1 },
  action: { flexGrow: 1, maxWidth: '100%' },
});
