import { Asset } from 'expo-asset';

import type { Photo } from '../src/domain/plan';
import type { TopicHint } from '../src/domain/topic';
import { encodePhoto } from '../src/services/photoEncoder';
import desk from './samples/desk.jpg';
import fridge from './samples/fridge.jpg';
import landmark from './samples/landmark.jpg';
import plant from './samples/plant.jpg';
import whiteboard from './samples/whiteboard.jpg';
import worksheet from './samples/worksheet.jpg';

export const SAMPLE_ASSETS: Record<TopicHint, number> = {
  auto: desk,
  tidy: desk,
  cook: fridge,
  whiteboard,
  plant,
  homework: worksheet,
  place: landmark,
};

/** Writes the sample picture of `topicHint` to a new temporary file, as a camera would. */
export async function createSamplePhoto(topicHint: TopicHint): Promise<Photo> {
  const asset = await Asset.fromModule(SAMPLE_ASSETS[topicHint]).downloadAsync();
  return encodePhoto(asset.localUri ?? asset.uri, 0);
}
