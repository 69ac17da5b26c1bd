import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '../domain/geometry';

/** Returns a view's size, null before its first layout, and the view's `onLayout` handler. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  const handleLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    // A hidden screen can report an empty layout; its last real size stays valid.
    if (width > 0 && height > 0) setSize({ width, height });
  }, []);

  return [size, handleLayout];
}
