import { type ReactNode, useState } from 'react';
import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated from 'react-native-reanimated';

import { durationsMs, PRESSED_OPACITY, PRESSED_SCALE } from '../theme/motion';
import { useIsMotionReduced } from '../theme/ReducedMotionProvider';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

type TouchableProps = Omit<PressableProps, 'style' | 'children' | 'onPressIn' | 'onPressOut'> & {
  role: Role;
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The base of every control: it requires a role and a label, and shows that it is pressed. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useIsMotionReduced();
  return (
    <AnimatedPressable
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        {
          opacity: isPressed ? PRESSED_OPACITY : 1,
          transform: [{ scale: isPressed && !isMotionReduced ? PRESSED_SCALE : 1 }],
          transitionProperty: ['opacity', 'transform'],
          transitionDuration: durationsMs.press,
        },
      ]}
      {...props}
    />
  );
}
