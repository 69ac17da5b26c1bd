import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

/** Opens the system's photo picker, which needs no permission. Resolves to null on cancellation. */
export async function pickPhotoUri(): Promise<string | null> {
  const result = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  return result.assets?.[0]?.uri ?? null;
}

/** Returns a readable photo that the user picked while Android had destroyed the app's activity. */
export async function getPendingPhotoUri(): Promise<string | null> {
  const result = await getPendingResultAsync().catch(() => null);
  return result && 'assets' in result ? (result.assets?.[0]?.uri ?? null) : null;
}
