import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Ellipse, Path, Svg } from 'react-native-svg';

import { mascotColors } from '../../theme/mascotColors';
import { MASCOT_FACES, type MascotFace } from './mascotFaces';

export function Mascot({ face, size }: { face: MascotFace; size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 140 140">
        <Path
          d="M70 10C41 10 20 32 20 60c0 31 33 58 44.5 70.5a7.5 7.5 0 0 0 11 0C87 118 120 91 120 60c0-28-21-50-50-50Z"
          fill={mascotColors.body}
        />
        <Path
          d="M103 22c10.5 9 17 22.5 17 38 0 31-33 58-44.5 70.5a7.5 7.5 0 0 1-11 0l-2-2.2C80 112 111 87 111 56c0-13-2.5-24-8-34Z"
          fill={mascotColors.bodyShade}
        />
        <Path
          d="M33 40c4-9 11-16 21-19.5"
          fill="none"
          stroke={mascotColors.bodyHighlight}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Circle cx={70} cy={61} r={33} fill={mascotColors.face} />
        <Ellipse cx={49} cy={69} rx={5.5} ry={3.8} fill={mascotColors.cheek} />
        <Ellipse cx={91} cy={69} rx={5.5} ry={3.8} fill={mascotColors.cheek} />
        {MASCOT_FACES[face]}
      </Svg>
    </View>
  );
}
