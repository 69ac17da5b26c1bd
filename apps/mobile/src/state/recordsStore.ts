import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import type { Language } from '../domain/language';
import {
  createPlan,
  type Draft,
  type Photo,
  type Plan,
  type PlanContent,
  type PlanRecord,
} from '../domain/plan';
import type { TopicHint } from '../domain/topic';
import { getPhotoUri, type PhotoStore } from '../services/photoStore';
import * as repository from '../storage/recordRepository';

/** Bounds how long the validation of one batch blocks the JavaScript thread. */
const LOAD_BATCH_SIZE = 25;

/** Must be pure: it runs for the screen first and again for the write. */
export type PlanUpdate = (plan: Plan, now: Date) => Plan;

/** The plans and drafts. Each change rejects, and leaves `records` as stored, when its write fails. */
export type RecordsState = {
  loadStatus: 'loading' | 'loaded' | 'failed';
  records: ReadonlyMap<string, PlanRecord>;
  unreadableCount: number;
  loadRecords: () => Promise<void>;
  createDraft: (photo: Photo, topicHint: TopicHint) => Promise<Draft>;
  setDraftTopic: (draft: Draft, topicHint: TopicHint) => Promise<Draft>;
  /** Replaces `draft` with its plan and counts the plan against the quota. */
  savePlan: (draft: Draft, content: PlanContent, language: Language) => Promise<Plan>;
  /** Shows the update at once, and resolves when it is stored. */
  updatePlan: (planId: string, update: PlanUpdate) => Promise<{ previous: Plan; current: Plan }>;
  deleteRecord: (recordId: string) => Promise<void>;
  deleteAllRecords: () => Promise<void>;
};

type Dependencies = { photoStore: PhotoStore; incrementPlansCreated: () => Promise<void> };

export function createRecordsStore({
  photoStore,
  incrementPlansCreated,
}: Dependencies): StoreApi<RecordsState> {
  const mutex = new Mutex();
  const storedRecords = new Map<string, PlanRecord>();
  const pendingUpdates = new Set<{ planId: string; update: PlanUpdate; now: Date }>();

  async function storeRecord<Stored extends PlanRecord>(record: Stored): Promise<Stored> {
    await repository.writeRecord(record);
    storedRecords.set(record.id, record);
    return record;
  }

  async function deleteStoredRecord(recordId: string): Promise<void> {
    await repository.deleteRecord(recordId);
    storedRecords.delete(recordId);
    photoStore.deletePhoto(getPhotoUri(recordId));
  }

  /** Runs under the mutex, so it never sees a new photo whose record is still to be written. */
  async function deleteOrphanedPhotos(): Promise<void> {
    const { recordIds, isStorageEmpty } = await repository.listRecords();
    if (isStorageEmpty) return;
    const ownedPhotoUris = new Set(recordIds.map(getPhotoUri));
    for (const photoUri of photoStore.listPhotoUris()) {
      if (!ownedPhotoUris.has(photoUri)) photoStore.deletePhoto(photoUri);
    }
  }

  return createStore<RecordsState>((set) => {
    /** Shows the stored records with the pending updates applied. */
    function publishRecords(): void {
      const records = new Map(storedRecords);
      for (const { planId, update, now } of pendingUpdates) {
        const plan = records.get(planId);
        if (plan?.kind === 'plan') records.set(planId, update(plan, now));
      }
      set({ records });
    }

    function enqueueWrite<Result>(write: () => Promise<Result>): Promise<Result> {
      return mutex.runExclusive(() => write().finally(publishRecords));
    }

    async function readAllRecords(): Promise<void> {
      const { recordIds } = await repository.listRecords();
      for (let index = 0; index < recordIds.length; index += LOAD_BATCH_SIZE) {
        await mutex.runExclusive(async () => {
          const batch = await repository.readRecords(
            recordIds.slice(index, index + LOAD_BATCH_SIZE),
          );
          for (const record of batch.records) storedRecords.set(record.id, record);
          set((state) => ({ unreadableCount: state.unreadableCount + batch.unreadableCount }));
        });
      }
    }

    return {
      loadStatus: 'loading',
      records: new Map(),
      unreadableCount: 0,

      async loadRecords() {
        set({ loadStatus: 'loading', unreadableCount: 0 });
        try {
          await readAllRecords();
        } catch {
          set({ loadStatus: 'failed' });
          return;
        }
        publishRecords();
        set({ loadStatus: 'loaded' });
        await Promise.allSettled([mutex.runExclusive(deleteOrphanedPhotos)]);
      },

      createDraft: (photo, topicHint) =>
        enqueueWrite(async () => {
          const id = randomUUID();
          const draft: Draft = {
            kind: 'draft',
            id,
            createdAt: new Date().toISOString(),
            photoUri: getPhotoUri(id),
            photoWidth: photo.width,
            photoHeight: photo.height,
            topicHint,
          };
          try {
            await photoStore.copyPhoto(photo.uri, draft.photoUri);
            return await storeRecord(draft);
          } catch (error) {
            photoStore.deletePhoto(draft.photoUri);
            throw error;
          }
        }),

      setDraftTopic: (draft, topicHint) => enqueueWrite(() => storeRecord({ ...draft, topicHint })),

      savePlan: (draft, content, language) =>
        enqueueWrite(async () => {
          const plan = createPlan(draft, content, {
            language,
            now: new Date(),
            createId: randomUUID,
          });
          await storeRecord(plan);
          try {
            await incrementPlansCreated();
          } catch (error) {
            const [rollback] = await Promise.allSettled([storeRecord(draft)]);
            // When the rollback fails too, the plan is stored, so it is reported as saved.
            if (rollback.status === 'fulfilled') throw error;
          }
          return plan;
        }),

      updatePlan(planId, update) {
        const pendingUpdate = { planId, update, now: new Date() };
        pendingUpdates.add(pendingUpdate);
        publishRecords();
        return enqueueWrite(async () => {
          try {
            const previous = storedRecords.get(planId);
            if (previous?.kind !== 'plan') throw new Error(`no stored plan has id ${planId}`);
            return { previous, current: await storeRecord(update(previous, pendingUpdate.now)) };
          } finally {
            pendingUpdates.delete(pendingUpdate);
          }
        });
      },

      deleteRecord: (recordId) => enqueueWrite(() => deleteStoredRecord(recordId)),

      deleteAllRecords: () =>
        enqueueWrite(async () => {
          const { recordIds } = await repository.listRecords();
          for (const recordId of recordIds) await deleteStoredRecord(recordId);
          set({ unreadableCount: 0 });
        }),
    };
  });
}
