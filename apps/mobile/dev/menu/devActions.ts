import AsyncStorage from '@react-native-async-storage/async-storage';

import { TOPIC_HINTS } from '../../src/domain/topic';
import { createRecordsStore } from '../../src/state/recordsStore';
import type { DevServices } from '../devServices';
import { createSamplePhoto } from '../samplePhotos';

/** Generates and stores a plan for each sample picture, without using quota. */
export async function seedSamplePlans({ api, photoStore }: DevServices): Promise<void> {
  const records = createRecordsStore({
    photoStore,
    incrementPlansCreated: () => Promise.resolve(),
  }).getState();
  const topics = TOPIC_HINTS.filter((topicHint) => topicHint !== 'auto');
  await Promise.all(
    topics.map(async (topicHint) => {
      const draft = await records.createDraft(await createSamplePhoto(topicHint), topicHint);
      const image = await photoStore.readBase64(draft.photoUri);
      const content = await api.generatePlan(
        { image, topicHint, stepSize: 'tiny', voice: 'warm', language: 'en' },
        { signal: new AbortController().signal, onPreview: () => undefined },
      );
      await records.savePlan(draft, content, 'en');
    }),
  );
}

export async function resetApp({ billing, photoStore }: DevServices): Promise<void> {
  await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
  photoStore.listPhotoUris().forEach(photoStore.deletePhoto);
  billing.simulateReinstall();
}
