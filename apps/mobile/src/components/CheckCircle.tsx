import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii, sizes } from '../theme/layout';
import { createThemedStyles, useColors } from '../theme/useTheme';
import { Entering } from './Entering';
import { Icon } from './Icon';
import { Check } from './icons';

/** The picture of a checkbox or radio button. The control around it carries the role and state. */
export function CheckCircle({
  isChecked,
  fill = 'text',
}: {
  isChecked: boolean;
  fill?: 'text' | 'success';
}): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  if (!isChecked) return <View style={[styles.circle, styles.unchecked]} />;
  return (
    <Entering entrance="pop" style={[styles.circle, { backgroundColor: colors[fill] }]}>
      <Icon icon={Check} color="background" size={20} />
    </Entering>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    width: sizes.checkbox,
    height: sizes.checkbox,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  unchecked: { borderWidth: 2, borderColor: colors.controlBorder },
}));
