import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { radii, spacing } from '../theme/layout';
import { maxFontScales } from '../theme/typography';
import { useColors } from '../theme/useTheme';
import { Icon } from './Icon';
import type { IconComponent } from './icons';
import { Text } from './Text';

export function Badge({
  label,
  icon,
  tone,
}: {
  label: string;
  icon?: IconComponent;
  tone: Tone;
}): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Soft`] }]}>
      {icon && <Icon icon={icon} color={tone} size={15} />}
      <Text
        variant="captionBold"
        color={tone}
        maxFontSizeMultiplier={maxFontScales.large}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 26,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.banner,
  },
  label: { flexShrink: 1 },
});
