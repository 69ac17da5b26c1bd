import { Directory, File, Paths } from 'expo-file-system';

/** A `photoUri` is relative to the document directory. Every other URI is absolute. */
export type PhotoStore = {
  copyPhoto: (sourceUri: string, photoUri: string) => Promise<void>;
  resolveUri: (photoUri: string) => string;
  readBase64: (photoUri: string) => Promise<string>;
  listPhotoUris: () => string[];
  /** Never throws: a photo that stays behind is an orphan, which the next launch deletes. */
  deletePhoto: (photoUri: string) => void;
  /** Deletes one file of the camera, the picker or the encoder. Never throws. */
  deleteTemporaryFile: (uri: string) => void;
  /** Deletes every file of the camera, the picker and the encoder. Never throws. */
  clearTemporaryFiles: () => void;
  getAvailableBytes: () => number;
};

const PHOTO_DIRECTORY_NAME = 'photos';
const TEMPORARY_DIRECTORY_NAMES = ['Camera', 'ImageManipulator', 'ImagePicker'];

export function getPhotoUri(recordId: string): string {
  return `${PHOTO_DIRECTORY_NAME}/${recordId}.jpg`;
}

export const devicePhotoStore: PhotoStore = {
  async copyPhoto(sourceUri, photoUri) {
    getPhotoDirectory().create({ idempotent: true });
    await new File(sourceUri).copy(getPhotoFile(photoUri));
  },

  resolveUri: (photoUri) => getPhotoFile(photoUri).uri,

  readBase64: (photoUri) => getPhotoFile(photoUri).base64(),

  listPhotoUris() {
    const directory = getPhotoDirectory();
    // `list()` would block the thread to construct one native object per photo.
    const fileNames = directory.exists ? (directory.info().files ?? []) : [];
    return fileNames.map((fileName) => `${PHOTO_DIRECTORY_NAME}/${fileName}`);
  },

  deletePhoto: (photoUri) => tryDeleteEntry(getPhotoFile(photoUri)),

  deleteTemporaryFile(uri) {
    // A URI outside the cache could name the user's original in their photo library.
    if (uri.startsWith(Paths.cache.uri)) tryDeleteEntry(new File(uri));
  },

  clearTemporaryFiles() {
    for (const name of TEMPORARY_DIRECTORY_NAMES) tryDeleteEntry(new Directory(Paths.cache, name));
  },

  getAvailableBytes: () => Paths.availableDiskSpace,
};

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, PHOTO_DIRECTORY_NAME);
}

function getPhotoFile(photoUri: string): File {
  return new File(Paths.document, photoUri);
}

function tryDeleteEntry(entry: File | Directory): void {
  try {
    entry.delete();
  } catch {
    // The entry does not exist, or the cleanup at the next launch deletes it.
  }
}
