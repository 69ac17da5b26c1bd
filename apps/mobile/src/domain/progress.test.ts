import { buildCookContent, buildPlan, NOW } from '../../test/support/builders';
import {
  getProgress,
  getRemainingSteps,
  resetProgress,
  selectRecipe,
  setStepDone,
} from './progress';

const LATER = new Date('2027-03-11T10:00:00.000Z');

test('progress is the ticked steps out of all steps', () => {
  expect(getProgress(buildPlan({ doneCount: 2 }))).toEqual({ doneCount: 2, totalCount: 3 });
});

test('a tick records its time on the step and the plan', () => {
  const plan = setStepDone(buildPlan(), 'step-2', true, LATER);
  expect(plan.steps[1]).toMatchObject({ done: true, doneAt: LATER.toISOString() });
  expect(plan).toMatchObject({ status: 'in_progress', updatedAt: LATER.toISOString() });
});

test('the plan becomes completed when all steps are done', () => {
  const plan = setStepDone(buildPlan({ doneCount: 2 }), 'step-3', true, LATER);
  expect(plan).toMatchObject({ status: 'completed', completedAt: LATER.toISOString() });
});

test('unticking a step returns the plan to in_progress and clears completedAt', () => {
  const plan = setStepDone(buildPlan({ doneCount: 3 }), 'step-1', false, LATER);
  expect(plan).toMatchObject({ status: 'in_progress', completedAt: null });
});

test('resetting unticks every step', () => {
  expect(resetProgress(buildPlan({ doneCount: 3 }), NOW)).toEqual(buildPlan());
});

test('remaining steps wrap around from the start step', () => {
  expect(getRemainingSteps(buildPlan({ doneCount: 1 }), 'step-3').map((step) => step.id)).toEqual([
    'step-3',
    'step-2',
  ]);
});

describe('with recipes', () => {
  const cookPlan = buildPlan({ ...buildCookContent(), doneCount: 2 });

  test('all steps count until a recipe is selected', () => {
    expect(getProgress(cookPlan)).toEqual({ doneCount: 2, totalCount: 3 });
  });

  test('selecting a finished recipe completes the plan', () => {
    expect(selectRecipe(cookPlan, 'Omelette', NOW).status).toBe('completed');
  });

  test('changing and clearing the selection loses no tick', () => {
    const changedPlan = selectRecipe(selectRecipe(cookPlan, 'Omelette', NOW), 'Roast carrots', NOW);
    expect(selectRecipe(changedPlan, null, NOW)).toEqual(cookPlan);
  });

  test('a tick in another recipe keeps completedAt', () => {
    const plan = setStepDone(selectRecipe(cookPlan, 'Omelette', NOW), 'step-3', true, LATER);
    expect(plan.completedAt).toBe(NOW.toISOString());
  });
});
