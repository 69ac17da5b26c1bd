import { assert, double, property, record } from 'fast-check';

import { normalizeRegion } from './region';

test('keeps a region that lies inside the photo', () => {
  const region = { x: 0.1, y: 0.2, w: 0.3, h: 0.4 };
  expect(normalizeRegion(region)).toEqual(region);
});

test('clamps each edge to 0–1', () => {
  expect(normalizeRegion({ x: -0.1, y: 0.8, w: 0.3, h: 0.5 })).toEqual({
    x: 0,
    y: 0.8,
    w: 0.2,
    h: 0.2,
  });
});

test.each([0.1, 0.27, 0.55, 0.98])('keeps a region of exactly the minimum size at %f', (origin) => {
  expect(normalizeRegion({ x: origin, y: origin, w: 0.02, h: 0.02 })).toMatchObject({
    w: 0.02,
    h: 0.02,
  });
});

test.each([
  ['too narrow', { x: 0.5, y: 0.5, w: 0.019, h: 0.2 }],
  ['too low', { x: 0.5, y: 0.5, w: 0.2, h: 0.019 }],
  ['too narrow after clamping', { x: 0.99, y: 0.5, w: 0.5, h: 0.2 }],
  ['of negative size', { x: 0.5, y: 0.5, w: -0.2, h: 0.2 }],
  ['outside the photo', { x: 120, y: 300, w: 80, h: 40 }],
])('a region that is %s becomes null', (_, region) => {
  expect(normalizeRegion(region)).toBeNull();
});

test('no normalized region extends past the photo', () => {
  const coordinate = double({ min: -2, max: 2, noNaN: true });
  assert(
    property(record({ x: coordinate, y: coordinate, w: coordinate, h: coordinate }), (input) => {
      const { x, y, w, h } = normalizeRegion(input) ?? { x: 0, y: 0, w: 0, h: 0 };
      expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
      expect(Math.max(x + w, y + h)).toBeLessThanOrEqual(1.000001);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
