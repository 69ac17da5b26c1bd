import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import type { Draft, Photo } from '../../domain/plan';
import type { TopicHint } from '../../domain/topic';
import type { ReviewSource } from '../../navigation/routes';
import { encodePhoto } from '../../services/photoEncoder';
import type { PhotoStore } from '../../services/photoStore';
import type { RecordsState } from '../../state/recordsStore';
import { getRecordPhoto } from '../../state/useRecordPhoto';
import { classifyWriteError } from '../../storage/writeFailure';

export type PhotoFailure = 'unreadablePhoto' | 'diskFull';

type PhotoState =
  | { status: 'encoding'; uri: string }
  | ({ status: 'ready' } & Photo)
  | { status: 'failed'; uri: string; failure: PhotoFailure };

/** The photo under review, with its temporary files and its draft. Operations run one at a time. */
export type ReviewPhoto = {
  photo: PhotoState;
  topicHint: TopicHint;
  encodeOriginal: () => Promise<void>;
  rotatePhoto: () => Promise<void>;
  changeTopic: (topicHint: TopicHint) => Promise<void>;
  /** Stores the current photo and topic as a draft, or brings the existing draft up to date. */
  saveDraft: () => Promise<Draft>;
  deleteDraft: () => Promise<void>;
  deleteTemporaryFile: () => Promise<void>;
};

export function createReviewPhotoStore(
  source: ReviewSource,
  photoStore: PhotoStore,
  records: Pick<RecordsState, 'createDraft' | 'setDraftTopic' | 'deleteRecord'>,
): StoreApi<ReviewPhoto> {
  const mutex = new Mutex();
  let draft = source.kind === 'draft' ? source : null;
  let isDraftPhotoOutdated = false;

  return createStore<ReviewPhoto>((set, get) => {
    async function storeDraft(): Promise<Draft> {
      const { photo, topicHint } = get();
      if (photo.status !== 'ready')
        throw new Error(`cannot store a draft while the photo status is ${photo.status}`);
      if (draft && !isDraftPhotoOutdated) {
        if (draft.topicHint !== topicHint) draft = await records.setDraftTopic(draft, topicHint);
        return draft;
      }
      // A rotated photo gets a new draft, so that no record ever has the wrong size for its file.
      const outdatedDraft = draft;
      draft = await records.createDraft(photo, topicHint);
      isDraftPhotoOutdated = false;
      if (outdatedDraft) await records.deleteRecord(outdatedDraft.id);
      return draft;
    }

    return {
      photo:
        source.kind === 'draft'
          ? { status: 'ready', ...getRecordPhoto(source, photoStore) }
          : { status: 'encoding', uri: source.uri },
      topicHint: source.topicHint,

      encodeOriginal: () =>
        mutex.runExclusive(async () => {
          const { photo } = get();
          if (photo.status === 'ready') return;
          try {
            set({ photo: { status: 'ready', ...(await encodePhoto(photo.uri, 0)) } });
            photoStore.deleteTemporaryFile(photo.uri);
          } catch (error) {
            const isDiskFull =
              classifyWriteError(error, photoStore.getAvailableBytes()) === 'diskFull';
            const failure = isDiskFull ? 'diskFull' : 'unreadablePhoto';
            set({ photo: { status: 'failed', uri: photo.uri, failure } });
          }
        }),

      rotatePhoto: () =>
        mutex.runExclusive(async () => {
          const { photo } = get();
          if (photo.status !== 'ready') return;
          set({ photo: { status: 'ready', ...(await encodePhoto(photo.uri, 90)) } });
          photoStore.deleteTemporaryFile(photo.uri);
          isDraftPhotoOutdated = true;
          if (draft) await storeDraft();
        }),

      changeTopic(topicHint) {
        set({ topicHint });
        return mutex.runExclusive(async () => {
          if (draft) await storeDraft();
        });
      },

      saveDraft: () => mutex.runExclusive(storeDraft),

      deleteDraft: () =>
        mutex.runExclusive(async () => {
          if (draft) await records.deleteRecord(draft.id);
          draft = null;
        }),

      deleteTemporaryFile: () =>
        mutex.runExclusive(() => photoStore.deleteTemporaryFile(get().photo.uri)),
    };
  });
}
