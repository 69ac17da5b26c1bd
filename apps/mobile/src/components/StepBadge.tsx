import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from './Badge';
import { MapPin } from './icons';

type StepBadgeProps = { stepNumber: number; hasRegion: boolean; isHighlighted: boolean };

/** A step's number, with the locate icon when the step has a region. */
export function StepBadge({ stepNumber, hasRegion, isHighlighted }: StepBadgeProps): ReactNode {
  return (
    <View testID={hasRegion ? 'locate-badge' : undefined}>
      <Badge
        label={String(stepNumber)}
        icon={hasRegion ? MapPin : undefined}
        tone={isHighlighted ? 'accent' : 'neutral'}
      />
    </View>
  );
}
