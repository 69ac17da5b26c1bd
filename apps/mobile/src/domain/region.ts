import * as z from 'zod';

import { clampNumber, type Point, type Rect } from './geometry';

const MIN_REGION_SIZE = 0.02;

/** A rectangle as fractions of the photo's size, with the origin at the top left. */
export const regionSchema = z.object({
  x: z.number(),
  y: z.number(),
  w: z.number(),
  h: z.number(),
});
export type Region = z.infer<typeof regionSchema>;

/** Clamps the edges to 0–1. Returns null when less than the minimum size is left. */
export function normalizeRegion(region: Region): Region | null {
  const x = clampNumber(region.x, 0, 1);
  const y = clampNumber(region.y, 0, 1);
  const w = roundFraction(clampNumber(region.x + region.w, 0, 1) - x);
  const h = roundFraction(clampNumber(region.y + region.h, 0, 1) - y);
  return w >= MIN_REGION_SIZE && h >= MIN_REGION_SIZE ? { x, y, w, h } : null;
}

export function getRegionCenter(region: Region): Point {
  return { x: region.x + region.w / 2, y: region.y + region.h / 2 };
}

/** Returns the rectangle that `region` occupies when the whole photo occupies `photoRect`. */
export function projectRegion(region: Region, photoRect: Rect): Rect {
  return {
    x: photoRect.x + region.x * photoRect.width,
    y: photoRect.y + region.y * photoRect.height,
    width: region.w * photoRect.width,
    height: region.h * photoRect.height,
  };
}

/** Removes the floating-point error that would put a size of exactly 0.02 below the minimum. */
function roundFraction(fraction: number): number {
  return Number(fraction.toFixed(6));
}
