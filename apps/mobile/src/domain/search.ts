import type { Plan } from './plan';

const searchTextCache = new WeakMap<Plan, string>();

/** Returns the plans whose title or steps contain every word of `query`. */
export function searchPlans(plans: Plan[], query: string): Plan[] {
  const terms = normalizeText(query).split(/\s+/).filter(Boolean);
  return plans.filter((plan) => terms.every((term) => getSearchText(plan).includes(term)));
}

function getSearchText(plan: Plan): string {
  const searchText =
    searchTextCache.get(plan) ??
    normalizeText([plan.title, ...plan.steps.map((step) => step.text)].join('\n'));
  searchTextCache.set(plan, searchText);
  return searchText;
}

/** Folds case, accents, full-width forms, and the characters that keyboards type in two ways. */
function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’ʼ]/g, "'")
    .replace(/ß/g, 'ss')
    .replace(/œ/g, 'oe');
}
