import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { Photo } from '../domain/plan';

const MAX_LONG_EDGE_PX = 1600;
const JPEG_QUALITY = 0.7;

/**
 * Writes the image at `sourceUri` to a temporary JPEG, turned clockwise by `rotationDegrees`.
 * Re-encoding also applies the EXIF orientation and drops all metadata, so small photos need it too.
 */
export async function encodePhoto(sourceUri: string, rotationDegrees: number): Promise<Photo> {
  const nativeReferences: { release: () => void }[] = [];
  try {
    // expo-image downsamples while it decodes; the manipulator alone needs 190 MB for 48 megapixels.
    const source = await Image.loadAsync(
      { uri: sourceUri },
      { maxWidth: MAX_LONG_EDGE_PX, maxHeight: MAX_LONG_EDGE_PX },
    );
    const context = ImageManipulator.manipulate(source);
    nativeReferences.push(source, context);

    if (Math.max(source.width, source.height) > MAX_LONG_EDGE_PX) {
      context.resize(
        source.width > source.height ? { width: MAX_LONG_EDGE_PX } : { height: MAX_LONG_EDGE_PX },
      );
    }
    if (rotationDegrees !== 0) context.rotate(rotationDegrees);

    const image = await context.renderAsync();
    nativeReferences.push(image);
    const { uri, width, height } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return { uri, width, height };
  } finally {
    for (const reference of nativeReferences) reference.release();
    // `Image.loadAsync` always writes to the disk cache, where the photo would outlive its plan.
    await Image.clearDiskCache();
  }
}
