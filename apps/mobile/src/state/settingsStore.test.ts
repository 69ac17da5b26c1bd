import { buildDraft, buildPlan } from '../../test/support/builders';
import { storedValues } from '../../test/support/fakes/asyncStorage';
import { loadStores } from '../../test/support/services';
import { getStoredValue, seedRecords } from '../../test/support/storedData';
import { DEFAULT_SETTINGS } from '../domain/settings';

test('corrupt settings become the defaults, with the stored plans counted as created', async () => {
  storedValues.set('settings', '{"voice":');
  seedRecords([buildPlan(), buildPlan({ id: 'plan-2' }), buildDraft()]);
  const { settingsStore } = await loadStores();
  expect(settingsStore.getState().settings).toEqual({ ...DEFAULT_SETTINGS, plansCreated: 2 });
});

test('concurrent changes are all stored', async () => {
  const { updatePreferences, incrementPlansCreated } = (
    await loadStores()
  ).settingsStore.getState();
  await Promise.all([updatePreferences({ voice: 'hype' }), incrementPlansCreated()]);
  expect(getStoredValue('settings')).toMatchObject({ voice: 'hype', plansCreated: 1 });
});
