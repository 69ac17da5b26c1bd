import { screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, launchWithPlan, pressButton } from '../../../test/support/app';
import { buildPlan } from '../../../test/support/builders';
import { getPhotoRect } from '../../../test/support/photoRect';

/** The 3:4 photo, fitted into the 390 × 420 layout of the tests. */
const FITTED_RECT = { x: 37.5, y: 0, width: 315, height: 420 };

async function performGesture(testId: string, events: object[]) {
  fireGestureHandler(getByGestureTestId(testId), events);
  await advanceTime(500);
}

function pinchPhoto(scale: number) {
  return performGesture(
    'pinch',
    [1, 1, scale].map((value) => ({ scale: value, focalX: 195, focalY: 105 })),
  );
}

function expectPhotoRect(expected: object) {
  const actual = getPhotoRect();
  for (const [key, value] of Object.entries(expected)) expect(actual[key]).toBeCloseTo(value);
}

beforeEach(async () => {
  await launchWithPlan(buildPlan());
  await pressButton('View photo full screen');
});

test('opens with the whole photo', () => {
  expectPhotoRect(FITTED_RECT);
});

test('tapping a marker names its step', async () => {
  await pressButton('Marker 2');
  expect(screen.getByText('Rinse the mug')).toBeOnTheScreen();
});

test('a pinch zooms around its focal point', async () => {
  await pinchPhoto(2);
  expectPhotoRect({ x: -120, y: -105, width: 630 });
});

test.each([
  [0.2, 315],
  [50, 6 * 315],
])('a pinch by %f stops at a width of %i', async (scale, width) => {
  await pinchPhoto(scale);
  expectPhotoRect({ width });
});

test('a pan stops at the edge of the photo', async () => {
  await pinchPhoto(2);
  await performGesture(
    'pan',
    [0, 0, 900].map((translationX) => ({ translationX })),
  );
  expectPhotoRect({ x: 0 });
});

test('a double tap zooms in, and another zooms back out', async () => {
  await performGesture('double-tap', [{ x: 195, y: 210 }]);
  expectPhotoRect({ width: 2.5 * 315 });
  await performGesture('double-tap', [{ x: 195, y: 210 }]);
  expectPhotoRect(FITTED_RECT);
});

test('Close returns to the plan', async () => {
  await pressButton('Close');
  expect(screen.getByRole('heading', { name: 'Clear your desk' })).toBeOnTheScreen();
});
