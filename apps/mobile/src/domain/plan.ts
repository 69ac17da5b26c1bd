// These schemas are the stored format. They are separate from the generated API schemas, so that
// a change to the contract cannot make a saved plan unreadable.
import * as z from 'zod';

import { LANGUAGES, type Language } from './language';
import { planMetaSchema } from './planMeta';
import { regionSchema } from './region';
import { TOPIC_HINTS, TOPICS } from './topic';

export const MAX_TITLE_LENGTH = 80;

const stepSchema = z.object({
  id: z.string(),
  planId: z.string(),
  order: z.int(),
  text: z.string(),
  detail: z.string().nullable(),
  /** The recipe name or the exercise number. */
  group: z.string().nullable(),
  region: regionSchema.nullable(),
  /** Empty for a step that the user added. */
  cheer: z.string(),
  done: z.boolean(),
  doneAt: z.iso.datetime().nullable(),
});
export type Step = z.infer<typeof stepSchema>;

const photoRecordSchema = z.object({
  id: z.string(),
  createdAt: z.iso.datetime(),
  /** Relative to the document directory, whose path iOS changes on an app update. */
  photoUri: z.string(),
  photoWidth: z.number().positive(),
  photoHeight: z.number().positive(),
});

/** A photo that waits for its plan. The plan takes over its id and its file. */
const draftSchema = photoRecordSchema.extend({
  kind: z.literal('draft'),
  topicHint: z.enum(TOPIC_HINTS),
});
export type Draft = z.infer<typeof draftSchema>;

const planSchema = photoRecordSchema.extend({
  kind: z.literal('plan'),
  updatedAt: z.iso.datetime(),
  topic: z.enum(TOPICS),
  title: z.string(),
  summary: z.string(),
  language: z.enum(LANGUAGES),
  status: z.enum(['in_progress', 'completed']),
  completedAt: z.iso.datetime().nullable(),
  meta: planMetaSchema.nullable(),
  /** The recipe chosen with "Cook this one". */
  selectedGroup: z.string().nullable(),
  steps: z.array(stepSchema).min(1),
});
export type Plan = z.infer<typeof planSchema>;

export const planRecordSchema = z.discriminatedUnion('kind', [draftSchema, planSchema]);
export type PlanRecord = Draft | Plan;

/** A JPEG file with its absolute URI and its size in pixels. */
export type Photo = { uri: string; width: number; height: number };

export type StepContent = Pick<Step, 'text' | 'detail' | 'group' | 'region' | 'cheer'>;

/** The part of a plan that the model writes. */
export type PlanContent = Pick<Plan, 'topic' | 'title' | 'summary' | 'meta'> & {
  steps: StepContent[];
};

export function createStep(
  content: StepContent,
  identity: Pick<Step, 'id' | 'planId' | 'order'>,
): Step {
  return { ...identity, ...content, done: false, doneAt: null };
}

export function createPlan(
  draft: Draft,
  content: PlanContent,
  { language, now, createId }: { language: Language; now: Date; createId: () => string },
): Plan {
  const { id, photoUri, photoWidth, photoHeight } = draft;
  return {
    kind: 'plan',
    id,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    photoUri,
    photoWidth,
    photoHeight,
    language,
    status: 'in_progress',
    completedAt: null,
    selectedGroup: null,
    ...content,
    steps: content.steps.map((step, order) =>
      createStep(step, { id: createId(), planId: id, order }),
    ),
  };
}

export function renamePlan(plan: Plan, title: string, now: Date): Plan {
  return { ...plan, title: shortenTitle(title), updatedAt: now.toISOString() };
}

/** Counts code points, so that the cut never splits a surrogate pair. */
export function shortenTitle(title: string): string {
  const codePoints = Array.from(title.trim());
  if (codePoints.length <= MAX_TITLE_LENGTH) return codePoints.join('');
  return `${codePoints
    .slice(0, MAX_TITLE_LENGTH - 1)
    .join('')
    .trimEnd()}…`;
}
