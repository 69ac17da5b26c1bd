import { screen } from '@testing-library/react-native';

// Released data must open in every later version. Never edit this fixture; add one per new format.
import format1 from '../fixtures/storageFormat1.json';
import { openTab, pressButton, renderApp, replaceText } from '../support/app';
import { storedValues } from '../support/fakes/asyncStorage';
import { loadStores } from '../support/services';

const RECORDS = Object.values(format1).flatMap((value) => value.record ?? []);

beforeEach(() => {
  for (const [key, value] of Object.entries(format1)) storedValues.set(key, JSON.stringify(value));
});

test('every value of format 1 is read whole', async () => {
  const { accessStore, recordsStore, settingsStore } = await loadStores();
  expect([...recordsStore.getState().records.values()]).toMatchObject(RECORDS);
  expect(settingsStore.getState().settings).toMatchObject(format1.settings);
  expect(accessStore.getState()).toMatchObject({
    entitlement: format1.entitlement,
    freePlans: format1.freePlans,
  });
});

test.each(RECORDS.filter((record) => record.kind === 'plan'))(
  'the $topic plan of format 1 opens',
  async (plan) => {
    await renderApp();
    await openTab('Library');
    await pressButton('Search');
    await replaceText('Search', plan.title);
    await pressButton(plan.title);
    expect(screen.getByRole('checkbox', { name: plan.steps[0].text })).toBeChecked();
  },
);

test('the draft of format 1 opens', async () => {
  await renderApp();
  await openTab('Library');
  await pressButton(/^Draft/);
  expect(screen.getByRole('radio', { name: 'Place' })).toBeChecked();
});
