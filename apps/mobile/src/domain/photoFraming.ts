import { clampNumber, type Rect, type Size } from './geometry';
import { getRegionCenter, type Region } from './region';

/** The area that shows a photo. Controls cover `topInset` and `bottomInset` points of it. */
export type Viewport = Size & { topInset: number; bottomInset: number };

type Interval = { start: number; length: number };

/** Relative to the scale at which the photo fills the viewport. */
const MAX_ZOOM = 3;
/** Room for half a marker and a gap, in points. */
const MARKER_MARGIN = { x: 24, y: 19 };
/** In points. In a taller viewport the rest of the height shows the region's surroundings. */
const MAX_REGION_HEIGHT = 230;
const PHOTO_CENTER: Region = { x: 0.5, y: 0.5, w: 0, h: 0 };

/** Fills the viewport with the photo, zooming out only as far as the markers of `regions` need. */
export function frameOverview(photo: Size, viewport: Viewport, regions: Region[]): Rect {
  const target = regions.length > 0 ? getMarkerBoundingBox(regions) : PHOTO_CENTER;
  const fitScale = getFitScale(photo, target, getMarkerBounds(viewport));
  const scale = Math.min(getFillScale(photo, viewport), fitScale);
  return positionPhoto(photo, scale, target, viewport);
}

/** Zooms to `region`, keeping its outline and corner marker clear of the controls. */
export function frameRegion(photo: Size, viewport: Viewport, region: Region): Rect {
  const { width, height } = getMarkerBounds(viewport);
  const fitScale = getFitScale(photo, region, {
    width,
    height: Math.min(height, MAX_REGION_HEIGHT),
  });
  const scale = Math.min(getFillScale(photo, viewport) * MAX_ZOOM, fitScale);
  return positionPhoto(photo, scale, region, viewport);
}

/** Returns the part of the viewport in which a marker's centre may lie. */
function getMarkerBounds({ width, height, topInset, bottomInset }: Viewport): Rect {
  return {
    x: MARKER_MARGIN.x,
    y: topInset + MARKER_MARGIN.y,
    width: Math.max(1, width - 2 * MARKER_MARGIN.x),
    height: Math.max(1, height - topInset - bottomInset - 2 * MARKER_MARGIN.y),
  };
}

function getMarkerBoundingBox(regions: Region[]): Region {
  const centers = regions.map(getRegionCenter);
  const xValues = centers.map((center) => center.x);
  const yValues = centers.map((center) => center.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, w: Math.max(...xValues) - x, h: Math.max(...yValues) - y };
}

function getFillScale(photo: Size, viewport: Size): number {
  return Math.max(viewport.width / photo.width, viewport.height / photo.height);
}

/** Returns the largest scale at which `target` fits in `bounds`; infinite for a single point. */
function getFitScale(photo: Size, target: Region, bounds: Size): number {
  return Math.min(
    bounds.width / (target.w * photo.width),
    bounds.height / (target.h * photo.height),
  );
}

function positionPhoto(photo: Size, scale: number, target: Region, viewport: Viewport): Rect {
  const bounds = getMarkerBounds(viewport);
  const width = photo.width * scale;
  const height = photo.height * scale;
  const x = getAxisOffset(
    viewport.width - width,
    { start: target.x * width, length: target.w * width },
    { start: bounds.x, length: bounds.width },
  );
  const y = getAxisOffset(
    viewport.height - height,
    { start: target.y * height, length: target.h * height },
    { start: bounds.y, length: bounds.height },
  );
  return { x, y, width, height };
}

/**
 * Returns the photo's offset on one axis. In rising priority: `target` is centred in `bounds`,
 * the photo leaves no avoidable gap, and `target` lies inside `bounds`.
 */
function getAxisOffset(freeSpace: number, target: Interval, bounds: Interval): number {
  const minOffset = bounds.start - target.start;
  const maxOffset = minOffset + bounds.length - target.length;
  const centeredOffset = (minOffset + maxOffset) / 2;
  const gaplessOffset = freeSpace > 0 ? freeSpace / 2 : clampNumber(centeredOffset, freeSpace, 0);
  return clampNumber(gaplessOffset, minOffset, maxOffset);
}
