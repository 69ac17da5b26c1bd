import { array, assert, integer, property, record } from 'fast-check';

import type { Rect } from './geometry';
import { frameOverview, frameRegion } from './photoFraming';
import { getRegionCenter, normalizeRegion, projectRegion } from './region';

const PORTRAIT = { width: 1200, height: 1600 };
const VIEWPORT = { width: 390, height: 420, topInset: 100, bottomInset: 28 };
const MARKER_RADIUS = 17;

const edgeLength = integer({ min: 100, max: 1600 });
const anyPhoto = record({ width: edgeLength, height: edgeLength });
const origin = integer({ min: 0, max: 98 }).map((percent) => percent / 100);
const extent = integer({ min: 2, max: 100 }).map((percent) => percent / 100);
const anyRegion = record({ x: origin, y: origin, w: extent, h: extent }).map(normalizeRegion);

function expectClearOfControls({ x, y, width, height }: Rect) {
  expect(x).toBeGreaterThanOrEqual(MARKER_RADIUS);
  expect(y).toBeGreaterThanOrEqual(VIEWPORT.topInset + MARKER_RADIUS);
  expect(x + width).toBeLessThanOrEqual(VIEWPORT.width - MARKER_RADIUS);
  expect(y + height).toBeLessThanOrEqual(VIEWPORT.height - VIEWPORT.bottomInset - MARKER_RADIUS);
}

describe('frameOverview', () => {
  test.each([
    ['no markers', []],
    ['one marker', [{ x: 0.4, y: 0.5, w: 0.2, h: 0.2 }]],
  ])('fills the viewport when there are %s', (_, regions) => {
    const rect = frameOverview(PORTRAIT, VIEWPORT, regions);
    expect(rect).toMatchObject({ x: 0, width: 390, height: 520 });
    expect(rect.y).toBeLessThanOrEqual(0);
    expect(rect.y + rect.height).toBeGreaterThanOrEqual(VIEWPORT.height);
  });

  test('zooms out only as far as the markers need', () => {
    const regions = [
      { x: 0.4, y: 0, w: 0.2, h: 0.2 },
      { x: 0.4, y: 0.8, w: 0.2, h: 0.2 },
    ];
    const markerDistance = 0.8 * frameOverview(PORTRAIT, VIEWPORT, regions).height;
    expect(markerDistance).toBeCloseTo(420 - 100 - 28 - 2 * 19);
  });

  test('keeps every marker clear of the controls', () => {
    assert(
      property(anyPhoto, array(anyRegion, { minLength: 1, maxLength: 30 }), (photo, regions) => {
        const photoRect = frameOverview(photo, VIEWPORT, regions);
        for (const region of regions)
          expectClearOfControls(
            projectRegion({ ...getRegionCenter(region), w: 0, h: 0 }, photoRect),
          );
      }),
      { seed: 1 },
    );
  });
});

describe('frameRegion', () => {
  test('zooms at most three times', () => {
    expect(frameRegion(PORTRAIT, VIEWPORT, { x: 0.5, y: 0.5, w: 0.02, h: 0.02 }).width).toBeCloseTo(
      3 * 390,
    );
  });

  test('keeps the whole region clear of the controls', () => {
    assert(
      property(anyPhoto, anyRegion, (photo, region) =>
        expectClearOfControls(projectRegion(region, frameRegion(photo, VIEWPORT, region))),
      ),
      { seed: 1, numRuns: 500 },
    );
  });

  test('keeps the aspect ratio', () => {
    const { width, height } = frameRegion({ width: 1600, height: 400 }, VIEWPORT, {
      x: 0,
      y: 0,
      w: 0.3,
      h: 1,
    });
    expect(width / height).toBeCloseTo(4);
  });
});
