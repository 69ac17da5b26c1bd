import { screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import {
  doubleTapAcrossButtons,
  getProgressText,
  launchWithPlan,
  pressButton,
} from '../../../test/support/app';
import { buildCookContent, buildPlan, buildStep, NOW } from '../../../test/support/builders';
import { failWrites } from '../../../test/support/fakes/faults';
import { getPhotoRect } from '../../../test/support/photoRect';
import type { Plan } from '../../domain/plan';
import { selectRecipe } from '../../domain/progress';

async function openFocus(plan: Plan) {
  await launchWithPlan(plan);
  await pressButton('Focus');
}

function expectCurrentStep(text: string) {
  expect(screen.getByRole('heading')).toHaveTextContent(text);
}

test('opens on the first unticked step, zoomed to its region', async () => {
  await openFocus(buildPlan({ doneCount: 1 }));
  expectCurrentStep('Rinse the mug');
  expect(screen.getByRole('img', { name: 'Area of step 2' })).toBeOnTheScreen();
  expect(getPhotoRect().width).toBeGreaterThan(1.5 * 390);
});

test('shows the step that is up next', async () => {
  await openFocus(buildPlan());
  expect(screen.getByText('Up next')).toBeOnTheScreen();
  expect(screen.getByText('Rinse the mug')).toBeOnTheScreen();
});

test('keeps the screen awake', async () => {
  await openFocus(buildPlan());
  expect(useKeepAwake).toHaveBeenCalled();
});

test('Done ticks the step, cheers and moves on', async () => {
  await openFocus(buildPlan());
  await pressButton('Done');
  expect(getProgressText()).toBe('1 of 3');
  expect(screen.getByText('Cheer for Bin the paper')).toBeOnTheScreen();
  expectCurrentStep('Rinse the mug');
});

test('a double tap on Done ticks one step', async () => {
  await openFocus(buildPlan());
  await doubleTapAcrossButtons('Done', 'Done');
  expect(getProgressText()).toBe('1 of 3');
});

test('a skipped step comes back after the last one', async () => {
  await openFocus(buildPlan({ doneCount: 1 }));
  await pressButton('Skip');
  expectCurrentStep('Open the window');
  await pressButton('Done');
  expectCurrentStep('Rinse the mug');
});

test('the only remaining step cannot be skipped', async () => {
  await openFocus(buildPlan({ doneCount: 2 }));
  expect(screen.getByRole('button', { name: 'Skip' })).toBeDisabled();
});

test('finishing the last step returns to the completed plan with confetti', async () => {
  await openFocus(buildPlan({ doneCount: 2 }));
  await pressButton('Done');
  expect(screen.getByText('All done!')).toBeOnTheScreen();
  expect(screen.getByTestId('confetti')).toBeOnTheScreen();
});

test('a tick that cannot be stored stays on its step', async () => {
  await openFocus(buildPlan());
  failWrites();
  await pressButton('Done');
  expectCurrentStep('Bin the paper');
  expect(screen.getByText('Couldn’t save that. Please try again.')).toBeOnTheScreen();
});

test('walks through the chosen recipe only', async () => {
  await openFocus(selectRecipe(buildPlan(buildCookContent()), 'Roast carrots', NOW));
  expectCurrentStep('Roast the carrots');
  expect(getProgressText()).toBe('0 of 1');
});

test('each Homework solution stays hidden until it is asked for', async () => {
  await openFocus(
    buildPlan({
      topic: 'homework',
      steps: [buildStep('3x = 15', { detail: 'x = 5' }), buildStep('2y = 4', { detail: 'y = 2' })],
    }),
  );
  await pressButton('Show solution');
  expect(screen.getByText('x = 5')).toBeOnTheScreen();
  await pressButton('Done');
  expect(screen.queryByText('y = 2')).not.toBeOnTheScreen();
});
