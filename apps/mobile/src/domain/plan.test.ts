import { buildContent, buildDraft, buildStep, NOW } from '../../test/support/builders';
import { createPlan, shortenTitle } from './plan';

test('a new plan keeps the steps in the order that the model returned', () => {
  const content = buildContent({
    steps: [buildStep('Toss the wrapper'), buildStep('File the papers')],
  });
  const plan = createPlan(buildDraft(), content, {
    language: 'en',
    now: NOW,
    createId: () => 'id',
  });
  expect(plan.steps).toMatchObject([
    { order: 0, text: 'Toss the wrapper' },
    { order: 1, text: 'File the papers' },
  ]);
});

test('a title of 80 characters is unchanged', () => {
  expect(shortenTitle('a'.repeat(80))).toBe('a'.repeat(80));
});

test('shortening a title never splits an emoji', () => {
  expect(shortenTitle('🌱'.repeat(81))).toBe(`${'🌱'.repeat(79)}…`);
});
