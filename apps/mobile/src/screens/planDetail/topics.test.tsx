import { fireEvent, screen } from '@testing-library/react-native';

import {
  getProgressText,
  getStepTexts,
  launchWithPlan,
  pressButton,
  toggleStep,
} from '../../../test/support/app';
import { buildCookContent, buildPlan, buildStep, NOW } from '../../../test/support/builders';
import { selectRecipe } from '../../domain/progress';
import { TOPICS } from '../../domain/topic';

function expectTexts(texts: string[]) {
  for (const text of texts) expect(screen.getByText(text)).toBeOnTheScreen();
}

test.each(TOPICS)(
  'a %s plan without meta, groups or regions shows its summary and steps',
  async (topic) => {
    await launchWithPlan(
      buildPlan({ topic, summary: 'A summary.', steps: [buildStep('Start here')] }),
    );
    expectTexts(['A summary.', 'Start here']);
  },
);

describe('Cook', () => {
  const cookPlan = buildPlan(buildCookContent());

  test('a recipe card shows time, ingredients, assumed staples and allergens', async () => {
    await launchWithPlan(cookPlan);
    expectTexts(['15 min', 'Eggs', 'Salt · assumed', 'May contain egg, milk. Check labels.']);
  });

  test('the steps and markers are those of the card in view', async () => {
    await launchWithPlan(cookPlan);
    expect(getStepTexts()).toEqual(['Whisk the eggs', 'Fry until set']);

    fireEvent.scroll(screen.getByTestId('recipe-carousel'), {
      nativeEvent: { contentOffset: { x: 340 } },
    });

    expect(getStepTexts()).toEqual(['Roast the carrots']);
    expect(screen.getAllByRole('button', { name: /^Marker/ })).toHaveLength(1);
  });

  test('after "Cook this one", finishing that recipe completes the plan', async () => {
    await launchWithPlan(cookPlan);
    fireEvent.press(screen.getAllByRole('button', { name: 'Cook this one' })[0]);
    await toggleStep('Whisk the eggs');
    await toggleStep('Fry until set');
    expect(getProgressText()).toBe('2 of 2');
    expect(screen.getByTestId('confetti')).toBeOnTheScreen();
  });

  test('a plan opens on its chosen recipe', async () => {
    await launchWithPlan(selectRecipe(cookPlan, 'Roast carrots', NOW));
    expect(getStepTexts()).toEqual(['Roast the carrots']);
  });

  test('clearing the choice counts all steps again', async () => {
    await launchWithPlan(selectRecipe(cookPlan, 'Omelette', NOW));
    await pressButton('Cooking this one');
    expect(getProgressText()).toBe('0 of 3');
  });
});

describe('Plant', () => {
  const care = { watering: 'When the soil is dry', light: 'Bright shade', feeding: 'Monthly' };
  const meta = {
    species: 'Monstera',
    condition: 'A little overwatered',
    care,
    warning: 'Toxic to cats.',
  };

  test('a completed plan still shows species, condition, care and warning', async () => {
    await launchWithPlan(buildPlan({ topic: 'plant', meta, doneCount: 3 }));
    expectTexts(['Monstera', 'A little overwatered', ...Object.values(care), 'Toxic to cats.']);
  });

  test('an uncertain species reads "Probably …"', async () => {
    await launchWithPlan(buildPlan({ topic: 'plant', meta: { ...meta, isUncertain: true } }));
    expectTexts(['Probably Monstera']);
  });

  test('partial care shows no empty row', async () => {
    await launchWithPlan(buildPlan({ topic: 'plant', meta: { care: { light: 'Bright shade' } } }));
    expectTexts(['Light']);
    expect(screen.queryByText('Water')).not.toBeOnTheScreen();
  });
});

describe('Homework', () => {
  const steps = [
    buildStep('Solve 3x = 15', { group: '1', detail: 'x = 5' }),
    buildStep('Check the result', { group: '1' }),
    buildStep('Add the fractions', { group: '2–3' }),
    buildStep('Find the area', { group: 'Exercise 4' }),
  ];

  test('each exercise has one heading', async () => {
    await launchWithPlan(buildPlan({ topic: 'homework', steps }));
    expect(screen.getAllByText(/Exercise/).map((heading) => heading.props.children)).toEqual([
      'Exercise 1',
      'Exercise 2–3',
      'Exercise 4',
    ]);
  });

  test('a solution stays hidden until its step is tapped', async () => {
    await launchWithPlan(buildPlan({ topic: 'homework', steps }));
    expect(screen.queryByRole('button', { name: /x = 5/ })).not.toBeOnTheScreen();
    await pressButton(/Show solution/);
    expectTexts(['x = 5']);
  });

  test('a worksheet above middle-school level gets a note', async () => {
    await launchWithPlan(buildPlan({ topic: 'homework', steps, meta: { isAboveLevel: true } }));
    expect(screen.getByText(/above middle-school level/)).toBeOnTheScreen();
  });
});

describe('Place', () => {
  test('the story comes first, then "See this"', async () => {
    await launchWithPlan(buildPlan({ topic: 'place', meta: { story: 'It opened in 1937.' } }));
    expect(screen.getAllByText(/1937|See this/).map((text) => text.props.children)).toEqual([
      'It opened in 1937.',
      'See this',
    ]);
  });

  test('an uncertain place reads "Probably …"', async () => {
    await launchWithPlan(
      buildPlan({
        topic: 'place',
        title: 'Old Bridge',
        meta: { name: 'Old Bridge', isUncertain: true },
      }),
    );
    expectTexts(['Probably Old Bridge']);
  });
});
