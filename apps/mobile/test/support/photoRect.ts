import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import type { Rect } from '../../src/domain/geometry';

/** Returns where the photo is drawn, from its layout size and its current transform. */
export function getPhotoRect(): Rect {
  const style = getAnimatedStyle(screen.getByTestId('photo'));
  const { translateX, translateY, scaleX, scaleY } = Object.assign({}, ...style.transform);
  const width = style.width * scaleX;
  const height = style.height * scaleY;
  return {
    x: translateX + (style.width - width) / 2,
    y: translateY + (style.height - height) / 2,
    width,
    height,
  };
}
