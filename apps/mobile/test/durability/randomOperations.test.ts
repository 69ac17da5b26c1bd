import { array, assert, asyncProperty, boolean, constantFrom, nat, record } from 'fast-check';

import { setStepDone } from '../../src/domain/progress';
import { editStep, moveStep, removeStep } from '../../src/domain/stepEditing';
import type { RecordsState } from '../../src/state/recordsStore';
import { buildContent } from '../support/builders';
import { storedValues } from '../support/fakes/asyncStorage';
import { clearFaults, failDeletes, failWrites } from '../support/fakes/faults';
import { resetFileSystem } from '../support/fakes/files';
import { createEncodedPhoto, loadStores } from '../support/services';
import { getPlansCreated, getStoredPhotoUris, seedSettings } from '../support/storedData';

/** The reference model: the steps of each record by id, with none for a draft. */
type Model = {
  plansCreated: number;
  records: Record<string, { id: string; text: string; done: boolean }[]>;
};

type Target = { recordId: string; stepIndex: number; stepId: string };

/** Each applies a change to the store and then, unless the store rejects it, to the model. */
const OPERATIONS: Record<
  string,
  (store: RecordsState, model: Model, target: Target) => Promise<void>
> = {
  async createDraft(store, model) {
    const draft = await store.createDraft(createEncodedPhoto(), 'auto');
    model.records[draft.id] = [];
  },
  async savePlan(store, model, { recordId }) {
    if (model.records[recordId]?.length !== 0) return;
    const plan = await store.savePlan(store.records.get(recordId), buildContent(), 'en');
    model.records[recordId] = buildContent().steps.map(({ text }, index) => ({
      id: plan.steps[index].id,
      text,
      done: false,
    }));
    model.plansCreated++;
  },
  async toggleStep(store, model, { recordId, stepIndex, stepId }) {
    const step = model.records[recordId]?.[stepIndex];
    await store.updatePlan(recordId, (plan, now) => setStepDone(plan, stepId, !step.done, now));
    step.done = !step.done;
  },
  async editStep(store, model, { recordId, stepIndex, stepId }) {
    await store.updatePlan(recordId, (plan, now) =>
      editStep(plan, stepId, { text: 'Edited', detail: null }, now),
    );
    model.records[recordId][stepIndex].text = 'Edited';
  },
  async moveStepToTop(store, model, { recordId, stepIndex, stepId }) {
    await store.updatePlan(recordId, (plan, now) => moveStep(plan, stepId, 0, now));
    model.records[recordId].unshift(...model.records[recordId].splice(stepIndex, 1));
  },
  async removeStep(store, model, { recordId, stepIndex, stepId }) {
    await store.updatePlan(recordId, (plan, now) => removeStep(plan, stepId, now));
    if (model.records[recordId].length > 1) model.records[recordId].splice(stepIndex, 1);
  },
  async deleteRecord(store, model, { recordId }) {
    await store.deleteRecord(recordId);
    delete model.records[recordId];
  },
};

const anyCommand = record({
  operation: constantFrom(...Object.keys(OPERATIONS), 'createDraft', 'savePlan', 'toggleStep'),
  recordChoice: nat(),
  stepChoice: nat(),
  shouldFail: constantFrom(false, false, false, true),
  shouldRestart: boolean(),
});

function chooseTarget(model: Model, { recordChoice, stepChoice }): Target {
  const recordIds = Object.keys(model.records);
  const recordId = recordIds[recordChoice % recordIds.length] ?? 'missing';
  const steps = model.records[recordId] ?? [];
  const stepIndex = stepChoice % steps.length;
  return { recordId, stepIndex, stepId: steps[stepIndex]?.id };
}

function expectStoreMatchesModel({ records }: RecordsState, model: Model) {
  expect(getPlansCreated()).toBe(model.plansCreated);
  expect(getStoredPhotoUris()).toEqual(
    Object.keys(model.records)
      .map((id) => `photos/${id}.jpg`)
      .sort(),
  );
  expect(records.size).toBe(Object.keys(model.records).length);
  for (const [id, steps] of Object.entries(model.records)) {
    const status = steps.every((step) => step.done) ? 'completed' : 'in_progress';
    expect(records.get(id)).toMatchObject(
      steps.length === 0 ? { kind: 'draft' } : { steps, status },
    );
  }
}

test('random operations, failures and restarts leave the state that a simple model predicts', async () => {
  await assert(
    asyncProperty(array(anyCommand, { minLength: 10, maxLength: 40 }), async (commands) => {
      storedValues.clear();
      resetFileSystem();
      seedSettings();
      const model: Model = { plansCreated: 0, records: {} };
      let stores = await loadStores();

      for (const command of commands) {
        if (command.shouldFail) {
          failWrites();
          failDeletes();
        }
        const target = chooseTarget(model, command);
        const lacksStep = command.operation.includes('Step') && target.stepId === undefined;
        const result = OPERATIONS[command.operation](stores.recordsStore.getState(), model, target);
        await (command.shouldFail || lacksStep ? Promise.allSettled([result]) : result);
        clearFaults();
        if (command.shouldRestart) stores = await loadStores();
        expectStoreMatchesModel(stores.recordsStore.getState(), model);
      }
    }),
    { seed: 1 },
  );
});
