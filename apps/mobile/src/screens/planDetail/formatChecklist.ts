import type { TFunction } from 'i18next';

import type { Plan, Step } from '../../domain/plan';
import { getCareInstructions, type PlanMeta, type Recipe } from '../../domain/planMeta';
import { getCountedSteps } from '../../domain/progress';
import { getStartedGroup } from '../../domain/stepGroups';
import { formatGroupHeading } from '../common/formatGroupHeading';
import {
  formatAllergenWarning,
  formatDuration,
  formatIngredient,
  formatSubjectName,
} from './metaText';

const DETAIL_INDENT = '    ';

/** Returns the plan as plain text. Once a recipe is chosen, the other recipes are left out. */
export function formatChecklist(plan: Plan, t: TFunction): string {
  const steps = getCountedSteps(plan);
  const stepTexts = steps.map((step, index) => {
    const group = getStartedGroup(steps, index);
    return group === null
      ? formatStep(step)
      : `\n${formatGroup(plan, group, t)}\n${formatStep(step)}`;
  });
  const heading = joinTexts([plan.title, plan.summary]);
  return joinTexts(
    [heading, formatMeta(plan.meta ?? {}, t), stepTexts.join('\n').trimStart()],
    '\n\n',
  );
}

function formatMeta(meta: PlanMeta, t: TFunction): string {
  return joinTexts([
    formatSubjectName(meta, t),
    meta.condition,
    meta.story,
    ...getCareInstructions(meta).map(({ aspect, text }) => `${t(`plant.${aspect}`)}: ${text}`),
    meta.isAboveLevel ? t('homework.aboveLevel') : undefined,
    meta.warning && `⚠ ${meta.warning}`,
  ]);
}

function formatGroup(plan: Plan, group: string, t: TFunction): string {
  const recipe = plan.meta?.recipes?.find(({ name }) => name === group);
  return recipe ? formatRecipe(recipe, t) : formatGroupHeading(plan.topic, group, t);
}

function formatRecipe(recipe: Recipe, t: TFunction): string {
  const ingredients = recipe.ingredients
    .map((ingredient) => formatIngredient(ingredient, t))
    .join(t('cook.listSeparator'));
  return joinTexts([
    joinTexts([recipe.name, formatDuration(recipe, t)], ' · '),
    ingredients && `${t('cook.ingredients')}: ${ingredients}`,
    formatAllergenWarning(recipe, t),
  ]);
}

function formatStep({ done, text, detail }: Step): string {
  return joinTexts([`${done ? '☑' : '☐'} ${text}`, detail?.replace(/^(?=.)/gm, DETAIL_INDENT)]);
}

/** Skips the texts that are missing or empty. */
function joinTexts(texts: (string | undefined)[], separator = '\n'): string {
  return texts.filter(Boolean).join(separator);
}
