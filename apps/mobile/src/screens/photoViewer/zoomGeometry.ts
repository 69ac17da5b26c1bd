// Gesture callbacks call these functions on the UI thread, so each is a worklet and calls only worklets.
import type { Point, Rect, Size } from '../../domain/geometry';

/** Scales `rect` by `factor` while the photo point under `focalPoint` stays where it is. */
export function scaleRect(rect: Rect, factor: number, focalPoint: Point): Rect {
  'worklet';
  return {
    x: focalPoint.x - (focalPoint.x - rect.x) * factor,
    y: focalPoint.y - (focalPoint.y - rect.y) * factor,
    width: rect.width * factor,
    height: rect.height * factor,
  };
}

function constrainOffset(offset: number, freeSpace: number): number {
  'worklet';
  return freeSpace >= 0 ? freeSpace / 2 : Math.min(0, Math.max(freeSpace, offset));
}

/** Centres `rect` on an axis where it fits the viewport, and leaves no gap on an axis where it does not. */
export function constrainRect(rect: Rect, viewport: Size): Rect {
  'worklet';
  return {
    x: constrainOffset(rect.x, viewport.width - rect.width),
    y: constrainOffset(rect.y, viewport.height - rect.height),
    width: rect.width,
    height: rect.height,
  };
}
