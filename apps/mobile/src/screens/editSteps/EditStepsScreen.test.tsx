import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  choosePlanMenuItem,
  doubleTapButton,
  launchWithPlan,
  pressButton,
  replaceText,
  toggleStep,
} from '../../../test/support/app';
import { buildCookContent, buildPlan, buildStep } from '../../../test/support/builders';
import { failWrites } from '../../../test/support/fakes/faults';
import { getPlansCreated, getStoredPlan } from '../../../test/support/storedData';

async function openEditor(plan = buildPlan({ doneCount: 1 })) {
  await launchWithPlan(plan, { plansCreated: 3 });
  await choosePlanMenuItem('Edit steps');
  return plan;
}

async function chooseStepOption(stepNumber: number, name: string) {
  await pressButton(`Options for step ${stepNumber}`);
  await pressButton(name);
}

async function typeNewStep(text: string) {
  await pressButton('Add step');
  await replaceText('Step', text);
}

function getStoredStepTexts() {
  return getStoredPlan().steps.map((step) => step.text);
}

test('changing text and detail keeps the tick and the region', async () => {
  const plan = await openEditor();
  await pressButton(/^Step 1:/);
  await replaceText('Step', 'Recycle the paper');
  await replaceText('Detail (optional)', 'Blue bin');
  await pressButton('Save');
  expect(getStoredPlan().steps[0]).toEqual({
    ...plan.steps[0],
    text: 'Recycle the paper',
    detail: 'Blue bin',
  });
});

test('a new step goes to the end, once, and uses no quota', async () => {
  await openEditor();
  await typeNewStep('Dust the lamp');
  await doubleTapButton('Save');
  expect(getStoredStepTexts()).toEqual([
    'Bin the paper',
    'Rinse the mug',
    'Open the window',
    'Dust the lamp',
  ]);
  expect(getPlansCreated()).toBe(3);
});

test('a new step gets a general cheer in the chosen voice', async () => {
  await openEditor();
  await typeNewStep('Dust the lamp');
  await pressButton('Save');
  await pressButton('Back');
  await toggleStep('Dust the lamp');
  expect(screen.getByText('Nicely done.')).toBeOnTheScreen();
});

test('a new step of a Cook plan joins the recipe in view', async () => {
  await openEditor(buildPlan(buildCookContent()));
  await typeNewStep('Serve');
  await pressButton('Save');
  expect(getStoredPlan().steps[2]).toMatchObject({ text: 'Serve', group: 'Omelette' });
});

test('a blank step is refused', async () => {
  await openEditor();
  await typeNewStep('  ');
  await pressButton('Save');
  expect(screen.getByText('Write what to do.')).toBeOnTheScreen();
  expect(getStoredStepTexts()).toHaveLength(3);
});

test('a failed write keeps the typed text', async () => {
  await openEditor();
  await typeNewStep('Dust the lamp');
  failWrites();
  await pressButton('Save');
  expect(screen.getByText('Couldn’t save that. Please try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Step')).toHaveDisplayValue('Dust the lamp');
});

test('Undo restores a deleted step with its position, tick and region', async () => {
  const plan = await openEditor();
  await chooseStepOption(1, 'Delete');
  expect(getStoredStepTexts()).toEqual(['Rinse the mug', 'Open the window']);
  await pressButton('Undo');
  expect(getStoredPlan().steps).toEqual(plan.steps);
});

test('the last step cannot be deleted', async () => {
  await openEditor(buildPlan({ steps: [buildStep('Dust')] }));
  await pressButton('Options for step 1');
  expect(screen.getByText('The last step can’t be deleted.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).not.toBeOnTheScreen();
});

test('deleting every step of a recipe leaves the other recipes', async () => {
  await openEditor(buildPlan(buildCookContent()));
  await chooseStepOption(1, 'Delete');
  await chooseStepOption(1, 'Delete');
  expect(getStoredStepTexts()).toEqual(['Roast the carrots']);
  expect(screen.queryByText('Omelette')).not.toBeOnTheScreen();
});

test.each(['Delete', 'Move down'])('a failed %s is reverted and reported', async (option) => {
  await openEditor();
  failWrites();
  await chooseStepOption(1, option);
  expect(screen.getByRole('button', { name: 'Step 1: Bin the paper' })).toBeOnTheScreen();
  expect(screen.getByText('Couldn’t save that. Please try again.')).toBeOnTheScreen();
});

test('an edit that completes the plan plays no confetti', async () => {
  await openEditor(buildPlan({ doneCount: 2 }));
  await chooseStepOption(3, 'Delete');
  await pressButton('Back');
  expect(screen.getByText('Completed')).toBeOnTheScreen();
  expect(screen.queryByTestId('confetti')).not.toBeOnTheScreen();
});

test.each([
  ['Move up', ['Rinse the mug', 'Bin the paper', 'Open the window']],
  ['Move down', ['Bin the paper', 'Open the window', 'Rinse the mug']],
])('%s reorders without dragging', async (option, expected) => {
  await openEditor();
  await chooseStepOption(2, option);
  expect(getStoredStepTexts()).toEqual(expected);
});

test('dropping a dragged step reorders', async () => {
  await openEditor();
  fireEvent(screen.getByTestId('step-editor'), 'reorder', { from: 2, to: 0 });
  await advanceTime();
  expect(getStoredStepTexts()).toEqual(['Open the window', 'Bin the paper', 'Rinse the mug']);
});
