import { File, Paths } from 'expo-file-system';

import { buildContent, buildDraft, buildPlan, buildSteps } from '../../test/support/builders';
import { asyncStorageModule, storedValues } from '../../test/support/fakes/asyncStorage';
import { failReads, failWrites, faults } from '../../test/support/fakes/faults';
import { writeImageFile } from '../../test/support/fakes/files';
import { createEncodedPhoto, loadStores } from '../../test/support/services';
import {
  getStoredPhotoUris,
  getStoredPlan,
  getStoredRecords,
  seedRecords,
  seedSettings,
} from '../../test/support/storedData';
import { setStepDone } from '../domain/progress';

async function loadRecords() {
  return (await loadStores()).recordsStore.getState;
}

function saveTick(getRecords, stepNumber: number, done = true) {
  return getRecords().updatePlan('plan-1', (plan, now) =>
    setStepDone(plan, `step-${stepNumber}`, done, now),
  );
}

function seedOrphanedPhoto() {
  writeImageFile(new File(Paths.document, 'photos/orphan.jpg'), { width: 1, height: 1 });
}

beforeEach(() => seedSettings());

describe('writing', () => {
  test('a tick writes the record of its plan and nothing else', async () => {
    seedRecords([buildPlan(), buildPlan({ id: 'plan-2' })]);
    await saveTick(await loadRecords(), 1);
    expect(asyncStorageModule.setItem.mock.calls.map(([key]) => key)).toEqual(['plan:plan-1']);
  });

  test('a tick shows before it is stored', async () => {
    seedRecords([buildPlan()]);
    const getRecords = await loadRecords();
    const write = saveTick(getRecords, 1);
    expect(getRecords().records.get('plan-1').steps[0].done).toBe(true);
    await write;
  });

  test('fifty fast ticks end in the right stored state', async () => {
    seedRecords([buildPlan({ steps: buildSteps(30) })]);
    const getRecords = await loadRecords();

    await Promise.all(
      Array.from({ length: 50 }, (_, index) => saveTick(getRecords, (index % 30) + 1, index < 30)),
    );

    expect(getStoredPlan().steps.map((step) => step.done)).toEqual([
      ...Array(20).fill(false),
      ...Array(10).fill(true),
    ]);
  });

  test('a failed tick does not revert the tick queued after it', async () => {
    seedRecords([buildPlan()]);
    const getRecords = await loadRecords();
    asyncStorageModule.setItem.mockRejectedValueOnce(new Error('I/O error'));

    await Promise.allSettled([saveTick(getRecords, 1), saveTick(getRecords, 2)]);

    expect(getStoredPlan().steps.map((step) => step.done)).toEqual([false, true, false]);
    expect(getRecords().records.get('plan-1')).toEqual(getStoredPlan());
  });

  test('a plan whose quota cannot be stored becomes its draft again', async () => {
    seedRecords([buildDraft()]);
    const getRecords = await loadRecords();
    failWrites(/settings/);

    await expect(getRecords().savePlan(buildDraft(), buildContent(), 'en')).rejects.toThrow();

    expect(getStoredRecords()).toEqual([buildDraft()]);
  });

  test('a plan that cannot be rolled back either is reported as saved', async () => {
    seedRecords([buildDraft()]);
    const getRecords = await loadRecords();
    // The first write succeeds and makes every later one fail.
    faults.beforeWrite = () => failWrites();

    const plan = await getRecords().savePlan(buildDraft(), buildContent(), 'en');

    expect(getStoredRecords()).toEqual([plan]);
  });
});

describe('loading', () => {
  test.each([
    ['not JSON', '{"schemaVersion":1,'],
    ['an invalid plan', JSON.stringify({ schemaVersion: 1, record: { kind: 'plan' } })],
    [
      'of a newer schemaVersion',
      JSON.stringify({ schemaVersion: 2, record: buildPlan({ id: 'plan-2' }) }),
    ],
  ])('a record that is %s is skipped and left untouched, with its photo', async (_, json) => {
    seedRecords([buildPlan(), buildPlan({ id: 'plan-2' })]);
    storedValues.set('plan:plan-2', json);

    const { records, unreadableCount } = (await loadRecords())();

    expect([...records.keys()]).toEqual(['plan-1']);
    expect(unreadableCount).toBe(1);
    expect(storedValues.get('plan:plan-2')).toBe(json);
    expect(getStoredPhotoUris()).toContain('photos/plan-2.jpg');
  });

  test('loads a library that spans several batches', async () => {
    seedRecords(Array.from({ length: 101 }, (_, index) => buildPlan({ id: `plan-${index}` })));
    expect((await loadRecords())().records.size).toBe(101);
  });

  test('deletes a photo that no record names', async () => {
    seedRecords([buildPlan()]);
    seedOrphanedPhoto();
    await loadRecords();
    expect(getStoredPhotoUris()).toEqual(['photos/plan-1.jpg']);
  });

  test.each([
    ['is empty', () => storedValues.clear()],
    ['fails', () => failReads(/\*/)],
  ])('deletes no photo when the key listing %s', async (_, breakListing) => {
    seedOrphanedPhoto();
    breakListing();
    await loadRecords();
    expect(getStoredPhotoUris()).toEqual(['photos/orphan.jpg']);
  });

  test('spares the photo of a draft that is created during the load', async () => {
    const getRecords = await loadRecords();
    const [, draft] = await Promise.all([
      getRecords().loadRecords(),
      getRecords().createDraft(createEncodedPhoto(), 'auto'),
    ]);
    expect(getStoredPhotoUris()).toEqual([draft.photoUri]);
  });
});
