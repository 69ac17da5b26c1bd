import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';

import { durationsMs, type Entrance, entrances } from '../theme/motion';
import { useIsMotionReduced } from '../theme/ReducedMotionProvider';

/** A view that animates in when it mounts. Reduce motion turns every entrance into a fade. */
export function Entering({
  entrance = 'rise',
  style,
  ...props
}: ViewProps & { entrance?: Entrance }): ReactNode {
  const isMotionReduced = useIsMotionReduced();
  return (
    <Animated.View
      style={[
        style,
        {
          animationName: entrances[isMotionReduced ? 'fade' : entrance],
          animationDuration: durationsMs.enter,
          animationTimingFunction: 'ease-out',
        },
      ]}
      {...props}
    />
  );
}
