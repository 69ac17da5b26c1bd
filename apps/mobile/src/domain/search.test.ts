import { buildPlan } from '../../test/support/builders';
import { searchPlans } from './search';

test.each([
  ['Crème brûlée', 'CREME BRULEE'],
  ['Cafe', 'café'],
  ['Große Küche', 'grosse kuche'],
  ['Œufs brouillés', 'oeufs'],
  ['Tonight’s dinner', "tonight's"],
  ['Прибрати СТІЛ', 'стіл'],
  ['デスクの片づけ', 'ﾃﾞｽｸ'],
  ['整理书桌', '书桌'],
  ['Clear your desk', '  desk   clear '],
  ['Solve (x + 1) * 2', '(x +'],
])('finds the title "%s" with the query "%s"', (title, query) => {
  const expected = buildPlan({ title });
  expect(searchPlans([buildPlan({ title: 'Unrelated' }), expected], query)).toEqual([expected]);
});

test('every word of the query must match', () => {
  expect(searchPlans([buildPlan()], 'desk zebra')).toEqual([]);
});
