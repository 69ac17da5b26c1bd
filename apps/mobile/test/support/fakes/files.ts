// Helpers around the in-memory file system that expo-file-system ships for Jest.
import { Directory, File, Paths } from 'expo-file-system';

import { faults } from './faults';

/** A fake image file holds these properties as JSON. */
export type FakeImage = { width: number; height: number; format?: string; quality?: number };

const { copy: copyFile, delete: deleteFile } = File.prototype;
let fileCount = 0;

export function resetFileSystem() {
  setDocumentDirectory(new Directory('file:///mock/document/'));
  setAvailableBytes(500_000_000);
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();

  File.prototype.copy = async function (destination) {
    faults.beforeWrite(destination.uri);
    await copyFile.call(this, destination);
  };
  File.prototype.delete = function () {
    faults.beforeDelete(this.uri);
    deleteFile.call(this);
  };
}

export function setDocumentDirectory(directory: Directory) {
  directory.create({ idempotent: true, intermediates: true });
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(directory);
}

export function setAvailableBytes(byteCount: number) {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(byteCount);
}

export function writeImageFile(file: File, image: FakeImage | 'corrupt'): string {
  file.create({ intermediates: true });
  file.write(image === 'corrupt' ? 'not an image' : JSON.stringify(image));
  return file.uri;
}

export function writeTemporaryImage(directoryName: string, image: FakeImage | 'corrupt'): string {
  return writeImageFile(new File(Paths.cache, directoryName, `${++fileCount}.jpg`), image);
}

export function readImageFile(uri: string): FakeImage {
  return JSON.parse(new File(uri).textSync());
}

/** Returns the paths of all files under `directory`, relative to it and sorted. */
export function listFiles(directory: Directory): string[] {
  const paths = directory
    .list()
    .flatMap((entry) =>
      entry instanceof Directory
        ? listFiles(entry).map((path) => `${entry.name}/${path}`)
        : entry.name,
    );
  return paths.sort();
}
