import type { TFunction } from 'i18next';

import type { Ingredient, PlanMeta, Recipe } from '../../domain/planMeta';

/** Returns the plant's species or the place's name, marked when the model was unsure. */
export function formatSubjectName(meta: PlanMeta, t: TFunction): string | undefined {
  const name = meta.species ?? meta.name;
  return name && meta.isUncertain ? t('identification.probably', { name }) : name;
}

export function formatIngredient({ name, isAssumed }: Ingredient, t: TFunction): string {
  return isAssumed ? t('cook.assumed', { name }) : name;
}

/** A recipe without known allergens gets no text: the app never calls food safe. */
export function formatAllergenWarning({ allergens }: Recipe, t: TFunction): string | undefined {
  if (allergens.length === 0) return undefined;
  const names = allergens.map((allergen) => t(`cook.allergens.${allergen}`));
  return t('cook.allergenWarning', { allergens: names.join(t('cook.listSeparator')) });
}

export function formatDuration({ durationMinutes }: Recipe, t: TFunction): string | undefined {
  return durationMinutes === undefined
    ? undefined
    : t('cook.minutes', { minutes: durationMinutes });
}
