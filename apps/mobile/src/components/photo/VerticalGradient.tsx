import { type ReactNode, useId } from 'react';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

type VerticalGradientProps = { color: string; topOpacity: number; bottomOpacity: number };

/** Fills its parent with one colour whose opacity changes from top to bottom. */
export function VerticalGradient({
  color,
  topOpacity,
  bottomOpacity,
}: VerticalGradientProps): ReactNode {
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%">
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={topOpacity} />
          <Stop offset={1} stopColor={color} stopOpacity={bottomOpacity} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
