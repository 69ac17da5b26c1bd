import { buildCookContent, buildPlan, buildStep, NOW } from '../../../test/support/builders';
import { selectRecipe } from '../../domain/progress';
import { createI18n } from '../../i18n/createI18n';
import { formatChecklist } from './formatChecklist';

const { t } = createI18n('en');

test('lists the title, summary, ticks and details', () => {
  expect(formatChecklist(buildPlan({ doneCount: 1 }), t)).toBe(`Clear your desk
Rubbish first, then the dishes.

☑ Bin the paper
☐ Rinse the mug
    Wipe the ring too.
☐ Open the window`);
});

test('puts the ingredients and allergens of each recipe above its steps', () => {
  expect(formatChecklist(buildPlan(buildCookContent()), t)).toBe(`Dinner tonight
Eggs and carrots.

Omelette · 15 min
Ingredients: Eggs, Salt · assumed
May contain egg, milk. Check labels.
☐ Whisk the eggs
☐ Fry until set

Roast carrots
Ingredients: Carrots
☐ Roast the carrots`);
});

test('leaves out the recipes that were not chosen', () => {
  expect(
    formatChecklist(selectRecipe(buildPlan(buildCookContent()), 'Omelette', NOW), t),
  ).not.toContain('Roast');
});

test('includes the care routine and the warning of a plant', () => {
  const meta = {
    species: 'Monstera',
    care: { watering: 'When dry', light: 'Shade' },
    warning: 'Toxic to cats.',
  };
  expect(formatChecklist(buildPlan({ topic: 'plant', meta }), t)).toContain(
    'Monstera\nWater: When dry\nLight: Shade\n⚠ Toxic to cats.',
  );
});

test('includes the story of a place', () => {
  expect(
    formatChecklist(buildPlan({ topic: 'place', meta: { story: 'It opened in 1937.' } }), t),
  ).toContain('It opened in 1937.');
});

test('indents every line of a solution under its exercise', () => {
  const steps = [buildStep('Solve 3x = 15', { group: '1', detail: 'x = 15 / 3\nx = 5' })];
  expect(formatChecklist(buildPlan({ topic: 'homework', steps }), t)).toContain(
    'Exercise 1\n☐ Solve 3x = 15\n    x = 15 / 3\n    x = 5',
  );
});
