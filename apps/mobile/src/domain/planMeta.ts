import * as z from 'zod';

const ALLERGENS = [
  'egg',
  'milk',
  'peanut',
  'treeNut',
  'gluten',
  'soy',
  'fish',
  'shellfish',
  'sesame',
] as const;

export const CARE_ASPECTS = ['watering', 'light', 'feeding'] as const;
export type CareAspect = (typeof CARE_ASPECTS)[number];

const ingredientSchema = z.object({ name: z.string(), isAssumed: z.boolean() });
export type Ingredient = z.infer<typeof ingredientSchema>;

const recipeSchema = z.object({
  /** Equals the `group` of the recipe's steps. */
  name: z.string(),
  durationMinutes: z.number().optional(),
  ingredients: z.array(ingredientSchema),
  allergens: z.array(z.enum(ALLERGENS)),
});
export type Recipe = z.infer<typeof recipeSchema>;

export const planMetaSchema = z
  .object({
    species: z.string(),
    condition: z.string(),
    care: z.partialRecord(z.enum(CARE_ASPECTS), z.string()),
    name: z.string(),
    story: z.string(),
    isUncertain: z.boolean(),
    recipes: z.array(recipeSchema),
    isAboveLevel: z.boolean(),
    warning: z.string(),
  })
  .partial();
export type PlanMeta = z.infer<typeof planMetaSchema>;

type CareInstruction = { aspect: CareAspect; text: string };

export function getCareInstructions(meta: PlanMeta): CareInstruction[] {
  return CARE_ASPECTS.flatMap((aspect) => {
    const text = meta.care?.[aspect];
    return text ? [{ aspect, text }] : [];
  });
}
