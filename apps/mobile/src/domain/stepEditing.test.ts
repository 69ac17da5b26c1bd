import { buildPlan, buildStep, NOW } from '../../test/support/builders';
import { createStep } from './plan';
import { editStep, insertStep, moveStep, removeStep } from './stepEditing';

test('editing a step keeps its tick and its region', () => {
  const plan = buildPlan({ doneCount: 1 });
  const textFields = { text: 'Recycle the paper', detail: 'Blue bin' };
  expect(editStep(plan, 'step-1', textFields, NOW).steps[0]).toEqual({
    ...plan.steps[0],
    ...textFields,
  });
});

test('moving a step renumbers the order of all steps', () => {
  expect(moveStep(buildPlan(), 'step-1', 2, NOW).steps).toMatchObject([
    { id: 'step-2', order: 0 },
    { id: 'step-3', order: 1 },
    { id: 'step-1', order: 2 },
  ]);
});

test('inserting a removed step restores the plan', () => {
  const plan = buildPlan({ doneCount: 2 });
  expect(insertStep(removeStep(plan, 'step-2', NOW), plan.steps[1], NOW)).toEqual(plan);
});

test('removing the only unticked step completes the plan', () => {
  expect(removeStep(buildPlan({ doneCount: 2 }), 'step-3', NOW).status).toBe('completed');
});

test('adding a step reopens a completed plan', () => {
  const step = createStep(buildStep('Dust'), { id: 'step-4', planId: 'plan-1', order: 3 });
  expect(insertStep(buildPlan({ doneCount: 3 }), step, NOW).status).toBe('in_progress');
});

test('the only step cannot be removed', () => {
  const plan = buildPlan({ steps: [buildStep('Dust')] });
  expect(removeStep(plan, 'step-1', NOW)).toBe(plan);
});
