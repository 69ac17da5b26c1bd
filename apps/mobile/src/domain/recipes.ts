import type { Plan, Step } from './plan';
import type { Recipe } from './planMeta';

/** Returns one recipe per step group of a Cook plan, whether or not `meta` describes it. */
export function getRecipes(plan: Plan): Recipe[] {
  if (plan.topic !== 'cook') return [];
  const names = new Set(plan.steps.map((step) => step.group).filter((group) => group !== null));
  return [...names].map(
    (name) =>
      plan.meta?.recipes?.find((recipe) => recipe.name === name) ?? {
        name,
        ingredients: [],
        allergens: [],
      },
  );
}

/**
 * Returns the steps of one recipe, or all steps when no step belongs to `recipeName`.
 * A step without a group belongs to every recipe.
 */
export function getRecipeSteps(plan: Plan, recipeName: string | null): Step[] {
  const hasRecipe = recipeName !== null && plan.steps.some((step) => step.group === recipeName);
  if (!hasRecipe) return plan.steps;
  return plan.steps.filter((step) => step.group === recipeName || step.group === null);
}

/** Numbers start at 1, and in a Cook plan they restart with each recipe. */
export function getStepNumber(plan: Plan, step: Step): number {
  const recipeName = plan.topic === 'cook' ? (step.group ?? plan.selectedGroup) : null;
  return getRecipeSteps(plan, recipeName).indexOf(step) + 1;
}
