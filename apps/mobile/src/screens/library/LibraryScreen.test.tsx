import { screen, userEvent } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import {
  getTab,
  launchApp,
  makePlan,
  openTab,
  pressButton,
  pressControl,
  replaceText,
  returnToForeground,
} from '../../../test/support/app';
import {
  buildCookContent,
  buildDraft,
  buildPlan,
  buildStep,
  NOW,
} from '../../../test/support/builders';
import { getStoredPhotoUris, getStoredRecords } from '../../../test/support/storedData';

const PLANS = [
  buildPlan({ id: 'plan-1', title: 'Old desk', createdAt: addDays(NOW, -1), doneCount: 3 }),
  buildPlan({
    id: 'plan-2',
    title: 'Fix the bike',
    topic: 'other',
    steps: [buildStep('Oil the dérailleur')],
  }),
  buildPlan({ id: 'plan-3', ...buildCookContent() }),
  buildPlan({ id: 'plan-4', title: 'New desk', doneCount: 1 }),
];

async function openLibrary(records) {
  jest.setSystemTime(NOW);
  await launchApp({ records });
  await openTab('Library');
}

function getLabels(role: string, name: RegExp): string[] {
  return screen
    .queryAllByRole(role, { name })
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

function getPlanLabels() {
  return getLabels('button', /, (Completed|\d+ of \d+),/);
}

function getPlanTitles() {
  return getPlanLabels().map((label) => label.split(',')[0]);
}

async function searchLibrary(query: string) {
  await pressButton('Search');
  await replaceText('Search', query);
}

test('the empty state leads to Capture', async () => {
  await openLibrary([]);
  await pressButton('Take a photo');
  expect(getTab('Capture')).toBeSelected();
});

test('drafts come first, then the topic sections, each with its count', async () => {
  await openLibrary([...PLANS, buildDraft()]);
  expect(getLabels('heading', /, \d/)).toEqual(['Drafts, 1', 'Tidy, 2', 'Cook, 1', 'Other, 1']);
});

test('a section lists its newest plan first, with progress and day', async () => {
  await openLibrary(PLANS);
  expect(getPlanLabels().slice(0, 2)).toEqual([
    'New desk, 1 of 3, Today',
    'Old desk, Completed, Yesterday',
  ]);
});

test('days are updated when the app returns to the foreground', async () => {
  await openLibrary([buildPlan()]);
  jest.setSystemTime(addDays(NOW, 1));
  await returnToForeground();
  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});

test.each([
  ['Completed', ['Old desk']],
  ['In progress', ['Dinner tonight', 'Fix the bike', 'New desk']],
])('the filter %s shows only its plans', async (filter, expected) => {
  await openLibrary(PLANS);
  await pressControl('radio', filter);
  expect(getPlanTitles().sort()).toEqual(expected);
});

test('a filter with no match offers to show all plans', async () => {
  await openLibrary([buildPlan()]);
  await pressControl('radio', 'Completed');
  expect(screen.getByText('Nothing completed yet')).toBeOnTheScreen();
  await pressButton('Show all plans');
  expect(getPlanTitles()).toEqual(['Clear your desk']);
});

test.each([
  ['title', 'DINNER', 'Dinner tonight'],
  ['step text', 'derailleur', 'Fix the bike'],
])('search finds a plan by its %s', async (_, query, expected) => {
  await openLibrary(PLANS);
  await searchLibrary(query);
  expect(getPlanTitles()).toEqual([expected]);
});

test('a search without results names the query', async () => {
  await openLibrary(PLANS);
  await searchLibrary('zebra');
  expect(screen.getByText('No title or step here matches “zebra”.')).toBeOnTheScreen();
});

test.each([
  ['plan', buildPlan(), 'Clear your desk'],
  ['draft', buildDraft(), /^Draft/],
])('a long press deletes a %s and its file after a confirmation', async (kind, record, name) => {
  await openLibrary([record]);
  await userEvent.longPress(screen.getByRole('button', { name }));
  expect(screen.getByText(`Delete this ${kind}?`)).toBeOnTheScreen();
  expect(getStoredRecords()).toHaveLength(1);

  await pressButton('Delete');

  expect(getStoredRecords()).toEqual([]);
  expect(getStoredPhotoUris()).toEqual([]);
});

test('deleting the last plan ends the search', async () => {
  await openLibrary([buildPlan({ title: 'Old shelf' })]);
  await searchLibrary('shelf');
  await userEvent.longPress(screen.getByRole('button', { name: 'Old shelf' }));
  await pressButton('Delete');

  await pressButton('Take a photo');
  await makePlan();
  await pressButton('Back');
  await openTab('Library');

  expect(getPlanTitles()).toEqual(['Clear your desk']);
});

test('of a thousand plans, only those near the screen are mounted', async () => {
  await openLibrary(Array.from({ length: 1000 }, (_, index) => buildPlan({ id: `plan-${index}` })));
  expect(screen.getByRole('heading', { name: 'Tidy, 1000' })).toBeOnTheScreen();
  expect(getPlanTitles().length).toBeGreaterThan(0);
  expect(getPlanTitles().length).toBeLessThan(40);
});
