import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/useTheme';
import type { IconComponent } from './icons';

type IconProps = { icon: IconComponent; size?: number; color?: ColorName };

/** A decorative icon: the control or text beside it carries the accessible label. */
export function Icon({ icon: Glyph, size = 22, color = 'text' }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph width={size} height={size} color={colors[color]} strokeWidth={1.9} />
    </View>
  );
}
