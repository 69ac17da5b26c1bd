import {
  createPlan,
  type Draft,
  type Plan,
  type PlanContent,
  type StepContent,
} from '../../src/domain/plan';
import { setStepDone } from '../../src/domain/progress';

export const NOW = new Date('2027-03-10T09:41:00.000Z');

export function buildStep(text: string, overrides: Partial<StepContent> = {}): StepContent {
  return {
    text,
    detail: null,
    group: null,
    region: null,
    cheer: `Cheer for ${text}`,
    ...overrides,
  };
}

export function buildSteps(stepCount: number): StepContent[] {
  return Array.from({ length: stepCount }, (_, index) =>
    buildStep(`Put away item ${index + 1}`, {
      region: { x: (index % 5) / 5, y: (Math.floor(index / 5) % 8) / 8, w: 0.2, h: 0.125 },
    }),
  );
}

export function buildContent(overrides: Partial<PlanContent> = {}): PlanContent {
  return {
    topic: 'tidy',
    title: 'Clear your desk',
    summary: 'Rubbish first, then the dishes.',
    meta: null,
    steps: [
      buildStep('Bin the paper', { region: { x: 0.4, y: 0.7, w: 0.2, h: 0.2 } }),
      buildStep('Rinse the mug', {
        detail: 'Wipe the ring too.',
        region: { x: 0.5, y: 0.25, w: 0.25, h: 0.25 },
      }),
      buildStep('Open the window'),
    ],
    ...overrides,
  };
}

export function buildCookContent(): PlanContent {
  return buildContent({
    topic: 'cook',
    title: 'Dinner tonight',
    summary: 'Eggs and carrots.',
    meta: {
      recipes: [
        {
          name: 'Omelette',
          durationMinutes: 15,
          ingredients: [
            { name: 'Eggs', isAssumed: false },
            { name: 'Salt', isAssumed: true },
          ],
          allergens: ['egg', 'milk'],
        },
        {
          name: 'Roast carrots',
          ingredients: [{ name: 'Carrots', isAssumed: false }],
          allergens: [],
        },
      ],
    },
    steps: [
      buildStep('Whisk the eggs', {
        group: 'Omelette',
        region: { x: 0.1, y: 0.1, w: 0.2, h: 0.2 },
      }),
      buildStep('Fry until set', { group: 'Omelette', region: { x: 0.5, y: 0.1, w: 0.2, h: 0.2 } }),
      buildStep('Roast the carrots', {
        group: 'Roast carrots',
        region: { x: 0.5, y: 0.6, w: 0.2, h: 0.2 },
      }),
    ],
  });
}

export function buildDraft(overrides: Partial<Draft> = {}): Draft {
  const id = overrides.id ?? 'draft-1';
  return {
    kind: 'draft',
    id,
    createdAt: NOW.toISOString(),
    photoUri: `photos/${id}.jpg`,
    photoWidth: 1200,
    photoHeight: 1600,
    topicHint: 'auto',
    ...overrides,
  };
}

type PlanOptions = Partial<PlanContent> & {
  id?: string;
  createdAt?: Date;
  language?: Plan['language'];
  doneCount?: number;
};

/** The steps get the ids `step-1`, `step-2` and so on, and the first `doneCount` are ticked. */
export function buildPlan({
  id = 'plan-1',
  createdAt = NOW,
  language = 'en',
  doneCount = 0,
  ...content
}: PlanOptions = {}): Plan {
  let stepCount = 0;
  const plan = createPlan(buildDraft({ id }), buildContent(content), {
    language,
    now: createdAt,
    createId: () => `step-${++stepCount}`,
  });
  return plan.steps
    .slice(0, doneCount)
    .reduce((current, step) => setStepDone(current, step.id, true, createdAt), plan);
}
