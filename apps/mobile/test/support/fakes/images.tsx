import { View } from 'react-native';

import { faults } from './faults';
import { type FakeImage, readImageFile, writeTemporaryImage } from './files';

export const releaseReference = jest.fn();

function Image(props: object) {
  return <View testID="image" {...props} />;
}
Image.loadAsync = async ({ uri }: { uri: string }) => ({
  ...readImageFile(uri),
  release: releaseReference,
});
Image.clearDiskCache = jest.fn(async () => true);

export const imageModule = { Image };

function manipulate({ width, height }: FakeImage) {
  return {
    resize(size: { width?: number; height: number }) {
      const scale = size.width ? size.width / width : size.height / height;
      [width, height] = [Math.round(width * scale), Math.round(height * scale)];
    },
    rotate(degrees: number) {
      if (degrees % 180 !== 0) [width, height] = [height, width];
    },
    renderAsync: async () => ({
      async saveAsync({ format, compress: quality }: { format: string; compress: number }) {
        faults.beforeWrite('ImageManipulator');
        const uri = writeTemporaryImage('ImageManipulator', { width, height, format, quality });
        return { uri, width, height };
      },
      release: releaseReference,
    }),
    release: releaseReference,
  };
}

export const imageManipulatorModule = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg' },
};
