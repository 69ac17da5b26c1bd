import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, type PathProps } from 'react-native-svg';

import type { Voice } from '../../domain/settings';
import { mascotColors } from '../../theme/mascotColors';

export type MascotFace = Voice | 'default' | 'error';

const LINE: PathProps = {
  fill: 'none',
  stroke: mascotColors.features,
  strokeWidth: 3.2,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
};

const OPEN_EYES = (
  <G>
    <Ellipse cx={58} cy={58} rx={4} ry={5} fill={mascotColors.features} />
    <Ellipse cx={82} cy={58} rx={4} ry={5} fill={mascotColors.features} />
    <Circle cx={59.4} cy={56} r={1.4} fill={mascotColors.highlight} />
    <Circle cx={83.4} cy={56} r={1.4} fill={mascotColors.highlight} />
  </G>
);

export const MASCOT_FACES: Record<MascotFace, ReactNode> = {
  default: (
    <G>
      {OPEN_EYES}
      <Path {...LINE} d="M62 70c4.5 6 11.5 6 16 0" />
    </G>
  ),
  error: (
    <G>
      {OPEN_EYES}
      <Path {...LINE} d="m52 49 9-3M88 49l-9-3M63 75c4-4 10-4 14 0" />
      <Path d="M123 14c5 7 8 11 8 15a8 8 0 0 1-16 0c0-4 3-8 8-15Z" fill={mascotColors.sweatDrop} />
    </G>
  ),
  hype: (
    <G>
      <Path {...LINE} d="m53 52 9 5-9 4M87 52l-9 5 9 4" />
      <Path
        {...LINE}
        d="M59 67h22c0 10-5 15-11 15s-11-5-11-15Z"
        fill={mascotColors.features}
        strokeWidth={2}
      />
      <Path d="M63.5 79c3-5 10-5 13 0-3 4-10 4-13 0Z" fill={mascotColors.tongue} />
      <Path
        d="M125 8Q127 18 137 20Q127 22 125 32Q123 22 113 20Q123 18 125 8Z"
        fill={mascotColors.largeSparkle}
      />
      <Path
        d="M13 21Q14.5 28.5 22 30Q14.5 31.5 13 39Q11.5 31.5 4 30Q11.5 28.5 13 21Z"
        fill={mascotColors.mediumSparkle}
      />
      <Path
        d="M124 98Q125 103 130 104Q125 105 124 110Q123 105 118 104Q123 103 124 98Z"
        fill={mascotColors.smallSparkle}
      />
    </G>
  ),
  warm: (
    <G>
      <Path {...LINE} d="M52 60c3-6 9-6 12 0M76 60c3-6 9-6 12 0M62 70c4.5 6.5 11.5 6.5 16 0" />
      <Path
        d="M122 32c-9-6-13-10-13-15a6.8 6.8 0 0 1 13-2.5A6.8 6.8 0 0 1 135 17c0 5-4 9-13 15Z"
        fill={mascotColors.heart}
      />
    </G>
  ),
  coach: (
    <G>
      {OPEN_EYES}
      <Path {...LINE} d="m52 48.5 10 2M88 48.5l-10 2M62 72c6 4 13 2 17-3" />
      <Path
        {...LINE}
        d="M30 29c26-8 54-8 80 0l7 13c-30-9-64-9-94 0Z"
        fill={mascotColors.headband}
        stroke={mascotColors.headband}
      />
      <Path
        {...LINE}
        d="M27 35.5c28-8.5 58-8.5 86 0"
        stroke={mascotColors.highlight}
        strokeWidth={2.6}
      />
    </G>
  ),
  quiet: (
    <Path {...LINE} d="M52 58c3 4.5 9 4.5 12 0M76 58c3 4.5 9 4.5 12 0M66 72c2.5 2 5.5 2 8 0" />
  ),
};
