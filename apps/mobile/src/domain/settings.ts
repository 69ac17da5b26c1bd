import * as z from 'zod';

import { LANGUAGE_SETTINGS } from './language';

export const STEP_SIZES = ['big', 'tiny'] as const;
export type StepSize = (typeof STEP_SIZES)[number];

export const VOICES = ['hype', 'warm', 'coach', 'quiet'] as const;
export type Voice = (typeof VOICES)[number];

export const settingsSchema = z.object({
  stepSize: z.enum(STEP_SIZES),
  voice: z.enum(VOICES),
  language: z.enum(LANGUAGE_SETTINGS),
  onboarded: z.boolean(),
  /** The lifetime count; deleting a plan does not lower it. */
  plansCreated: z.int().nonnegative(),
});
export type Settings = z.infer<typeof settingsSchema>;

export type Preferences = Pick<Settings, 'stepSize' | 'voice' | 'language'>;

export const DEFAULT_PREFERENCES: Preferences = {
  stepSize: 'tiny',
  voice: 'warm',
  language: 'device',
};

export const DEFAULT_SETTINGS: Settings = {
  ...DEFAULT_PREFERENCES,
  onboarded: false,
  plansCreated: 0,
};
