import { renamePlan } from '../../src/domain/plan';
import { setStepDone } from '../../src/domain/progress';
import { removeStep } from '../../src/domain/stepEditing';
import type { RecordsState } from '../../src/state/recordsStore';
import { buildContent, buildDraft, buildPlan } from '../support/builders';
import { clearFaults, faults } from '../support/fakes/faults';
import { createEncodedPhoto, loadStores } from '../support/services';
import {
  getPlansCreated,
  getStoredPhotoUris,
  seedRecords,
  seedSettings,
} from '../support/storedData';

const NEW_TITLE = 'New plan';

const OPERATIONS: {
  name: string;
  writeCount: number;
  runOperation: (records: RecordsState) => Promise<unknown>;
}[] = [
  {
    name: 'saving',
    writeCount: 4,
    runOperation: async (records) =>
      records.savePlan(
        await records.createDraft(createEncodedPhoto(), 'auto'),
        buildContent({ title: NEW_TITLE }),
        'en',
      ),
  },
  {
    name: 'ticking',
    writeCount: 1,
    runOperation: (records) =>
      records.updatePlan('plan-1', (plan, now) => setStepDone(plan, 'step-2', true, now)),
  },
  {
    name: 'editing',
    writeCount: 1,
    runOperation: (records) =>
      records.updatePlan('plan-1', (plan, now) => removeStep(plan, 'step-2', now)),
  },
  {
    name: 'renaming',
    writeCount: 1,
    runOperation: (records) =>
      records.updatePlan('plan-1', (plan, now) => renamePlan(plan, 'Desk', now)),
  },
  { name: 'deleting', writeCount: 2, runOperation: (records) => records.deleteRecord('plan-2') },
];

/** Each says whether the write numbered `writeNumber` fails, for a fault at `faultNumber`. */
const FAULT_KINDS = {
  fails: (writeNumber: number, faultNumber: number) => writeNumber === faultNumber,
  // No write of a terminated app takes effect, not even a rollback.
  'is the last before termination': (writeNumber: number, faultNumber: number) =>
    writeNumber > faultNumber,
};

function seedLibrary() {
  seedSettings({ plansCreated: 2 });
  seedRecords([buildPlan({ doneCount: 1 }), buildPlan({ id: 'plan-2' }), buildDraft()]);
}

/** Runs an operation on a seeded library and returns the number of writes that it attempted. */
async function runWithFault(
  runOperation,
  shouldFail: (writeNumber: number) => boolean,
): Promise<number> {
  seedLibrary();
  const { recordsStore } = await loadStores();
  let writeCount = 0;
  faults.beforeWrite = faults.beforeDelete = () => {
    if (shouldFail(++writeCount)) throw new Error('I/O error');
  };
  await Promise.allSettled([runOperation(recordsStore.getState())]);
  clearFaults();
  return writeCount;
}

/** Restarts, checks that every record is whole and that records and photos match, and returns the records. */
async function expectConsistentRestart() {
  const { records, unreadableCount } = (await loadStores()).recordsStore.getState();
  expect(unreadableCount).toBe(0);
  expect(getStoredPhotoUris()).toEqual(
    [...records.values()].map((record) => record.photoUri).sort(),
  );
  return records;
}

function listFaults(writeCount: number) {
  return Object.keys(FAULT_KINDS).flatMap((kind) =>
    Array.from({ length: writeCount }, (_, index) => [index + 1, kind]),
  );
}

describe.each(OPERATIONS)('$name', ({ writeCount, runOperation }) => {
  test(`makes ${writeCount} writes`, async () => {
    expect(await runWithFault(runOperation, () => false)).toBe(writeCount);
  });

  test('is whole after a termination that follows its last write', async () => {
    seedLibrary();
    const { recordsStore } = await loadStores();
    const recordsBefore = recordsStore.getState().records;
    await runOperation(recordsStore.getState());

    const records = await expectConsistentRestart();
    expect(records).toEqual(recordsStore.getState().records);
    expect(records).not.toEqual(recordsBefore);
  });

  test.each(listFaults(writeCount))('loses nothing when write %i %s', async (faultNumber, kind) => {
    await runWithFault(runOperation, (writeNumber) => FAULT_KINDS[kind](writeNumber, faultNumber));

    const records = await expectConsistentRestart();
    const newPlanCount = [...records.values()].filter(
      (record) => record.title === NEW_TITLE,
    ).length;
    expect(records.get('plan-1').steps[0].done).toBe(true);
    expect(records.get('draft-1')).toEqual(buildDraft());
    expect(getPlansCreated()).toBeLessThanOrEqual(2 + newPlanCount);
    expect(getPlansCreated()).toBeGreaterThanOrEqual(2);
  });
});

test.each(listFaults(6))(
  'deleting all plans leaves whole records or none when write %i %s',
  async (faultNumber, kind) => {
    await runWithFault(
      (records) => records.deleteAllRecords(),
      (writeNumber) => FAULT_KINDS[kind](writeNumber, faultNumber),
    );
    await expectConsistentRestart();
    expect(getPlansCreated()).toBe(2);
  },
);
