import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes } from '../theme/layout';
import { useColors } from '../theme/useTheme';
import { Icon } from './Icon';
import type { IconComponent } from './icons';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  /** `surface` is for a button on a photo. */
  fill?: 'surfaceMuted' | 'surface';
  /** Makes the button a switch. */
  isOn?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  fill = 'surfaceMuted',
  isOn,
  isDisabled,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const enabledColor = isOn ? 'background' : 'text';
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[isOn ? 'text' : fill] }]}
    >
      <Icon icon={icon} color={isDisabled ? 'controlBorder' : enabledColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
