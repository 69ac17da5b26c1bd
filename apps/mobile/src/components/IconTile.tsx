import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { radii, sizes } from '../theme/layout';
import { useColors } from '../theme/useTheme';
import { Icon } from './Icon';
import type { IconComponent } from './icons';

export type TonedIcon = { icon: IconComponent; tone: Tone };

export function IconTile({ icon, tone }: TonedIcon): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tone}Soft`] }]}>
      <Icon icon={icon} color={tone} size={20} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
