import Constants from 'expo-constants';
import { Platform } from 'react-native';
import * as z from 'zod';

export const GENERATION_MODES = ['success', 'error', 'empty', 'malformed', 'hang'] as const;
type GenerationMode = (typeof GENERATION_MODES)[number];

const generationSettingsSchema = z.object({
  mode: z.enum(GENERATION_MODES),
  isCanned: z.boolean(),
});
export type GenerationSettings = z.infer<typeof generationSettingsSchema>;

/** The dev server runs on the machine that serves the app's code. */
function getDevHostname(): string {
  if (Platform.OS === 'web') return window.location.hostname;
  return new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname;
}

export const DEV_API_URL = `http://${getDevHostname()}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? '8080'}`;

export async function fetchGenerationSettings(request?: RequestInit): Promise<GenerationSettings> {
  const response = await fetch(`${DEV_API_URL}/dev/generation-mode`, request);
  return generationSettingsSchema.parse(await response.json());
}

export function putGenerationMode(mode: GenerationMode): Promise<GenerationSettings> {
  return fetchGenerationSettings({
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ mode }),
  });
}
