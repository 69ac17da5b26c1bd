import { Image } from 'expo-image';

import { readImageFile, writeTemporaryImage } from '../../test/support/fakes/files';
import { releaseReference } from '../../test/support/fakes/images';
import { encodePhoto } from './photoEncoder';

test.each([
  [3024, 4032, 1200, 1600],
  [8000, 2000, 1600, 400],
  [2000, 2000, 1600, 1600],
  [400, 301, 400, 301],
])(
  '%i × %i becomes a JPEG of %i × %i at quality 0.7',
  async (width, height, expectedWidth, expectedHeight) => {
    const photo = await encodePhoto(writeTemporaryImage('Camera', { width, height }), 0);
    expect(readImageFile(photo.uri)).toEqual({
      width: expectedWidth,
      height: expectedHeight,
      format: 'jpeg',
      quality: 0.7,
    });
  },
);

test('releases the source, the context and the rendered image', async () => {
  await encodePhoto(writeTemporaryImage('Camera', { width: 10, height: 10 }), 0);
  expect(releaseReference).toHaveBeenCalledTimes(3);
});

test('leaves no copy in the disk cache of expo-image', async () => {
  await encodePhoto(writeTemporaryImage('Camera', { width: 10, height: 10 }), 0);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
