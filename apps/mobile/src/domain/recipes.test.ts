import { buildCookContent, buildPlan, buildStep } from '../../test/support/builders';
import { getRecipes, getRecipeSteps, getStepNumber } from './recipes';

test('a recipe that meta does not describe still exists', () => {
  const plan = buildPlan({ ...buildCookContent(), meta: null });
  expect(getRecipes(plan).map((recipe) => recipe.name)).toEqual(['Omelette', 'Roast carrots']);
});

test('a recipe in meta that has no steps is left out', () => {
  const plan = buildPlan({
    ...buildCookContent(),
    steps: [buildStep('Whisk', { group: 'Omelette' })],
  });
  expect(getRecipes(plan).map((recipe) => recipe.name)).toEqual(['Omelette']);
});

test('the groups of another topic are not recipes', () => {
  expect(
    getRecipes(buildPlan({ topic: 'homework', steps: [buildStep('Solve', { group: '1' })] })),
  ).toEqual([]);
});

test('a step without a group belongs to every recipe', () => {
  const content = buildCookContent();
  const plan = buildPlan({ ...content, steps: [buildStep('Wash your hands'), ...content.steps] });
  expect(getRecipeSteps(plan, 'Roast carrots').map((step) => step.text)).toEqual([
    'Wash your hands',
    'Roast the carrots',
  ]);
});

test('step numbers restart with each recipe', () => {
  const plan = buildPlan(buildCookContent());
  expect(plan.steps.map((step) => getStepNumber(plan, step))).toEqual([1, 2, 1]);
});
