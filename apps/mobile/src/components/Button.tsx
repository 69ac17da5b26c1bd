import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { radii, sizes, spacing } from '../theme/layout';
import { useColors } from '../theme/useTheme';
import { Icon } from './Icon';
import type { IconComponent } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'surface' | 'danger' | 'plain';
type ButtonColors = { fill?: ColorName; content: ColorName };

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { fill: 'text', content: 'background' },
  secondary: { fill: 'surfaceMuted', content: 'text' },
  surface: { fill: 'surface', content: 'text' },
  danger: { fill: 'danger', content: 'background' },
  plain: { content: 'textSecondary' },
};
const DISABLED_COLORS: ButtonColors = { fill: 'surfaceMuted', content: 'controlBorder' };

type ButtonProps = {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'large',
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { fill, content } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  const filledTextVariant = size === 'large' ? 'button' : 'smallBold';
  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[size], fill && { backgroundColor: colors[fill] }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isBusy && icon && <Icon icon={icon} color={content} size={size === 'large' ? 22 : 18} />}
      <Text
        variant={fill ? filledTextVariant : 'bodyStrong'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  large: { minHeight: sizes.button, paddingHorizontal: spacing.gutter },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});
