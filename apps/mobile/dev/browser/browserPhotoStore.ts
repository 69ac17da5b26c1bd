import { del, entries, set } from 'idb-keyval';

import type { PhotoStore } from '../../src/services/photoStore';

/** Keeps photos in IndexedDB. The object URLs that stand in for temporary files end with the page. */
export async function openBrowserPhotoStore(): Promise<PhotoStore> {
  const storedPhotos = await entries<string, Blob>();
  const objectUrls = new Map(
    storedPhotos.map(([photoUri, blob]) => [photoUri, URL.createObjectURL(blob)]),
  );

  function resolveUri(photoUri: string): string {
    return objectUrls.get(photoUri) ?? `blob:${window.location.origin}/missing`;
  }

  return {
    async copyPhoto(sourceUri, photoUri) {
      const blob = await fetchBlob(sourceUri);
      await set(photoUri, blob);
      objectUrls.set(photoUri, URL.createObjectURL(blob));
    },
    resolveUri,
    readBase64: async (photoUri) => encodeBase64(await fetchBlob(resolveUri(photoUri))),
    listPhotoUris: () => [...objectUrls.keys()],
    deletePhoto(photoUri) {
      objectUrls.delete(photoUri);
      void del(photoUri);
    },
    deleteTemporaryFile: () => undefined,
    clearTemporaryFiles: () => undefined,
    getAvailableBytes: () => Infinity,
  };
}

async function fetchBlob(url: string): Promise<Blob> {
  return (await fetch(url)).blob();
}

async function encodeBase64(blob: Blob): Promise<string> {
  const bytes = new Uint8Array(await blob.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}
