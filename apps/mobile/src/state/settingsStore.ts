import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import { DEFAULT_SETTINGS, type Preferences, type Settings } from '../domain/settings';
import { readSettings, writeSettings } from '../storage/settingsRepository';

/** Each change rejects, and leaves `settings` as they were, when its write fails. */
export type SettingsState = {
  settings: Settings;
  loadSettings: () => Promise<void>;
  completeOnboarding: (preferences: Preferences) => Promise<void>;
  updatePreferences: (preferences: Partial<Preferences>) => Promise<void>;
  incrementPlansCreated: () => Promise<void>;
};

export function createSettingsStore(): StoreApi<SettingsState> {
  const mutex = new Mutex();

  return createStore<SettingsState>((set, get) => {
    function saveChanges(getChanges: (current: Settings) => Partial<Settings>): Promise<void> {
      return mutex.runExclusive(async () => {
        const current = get().settings;
        const settings = { ...current, ...getChanges(current) };
        await writeSettings(settings);
        set({ settings });
      });
    }

    return {
      settings: DEFAULT_SETTINGS,
      loadSettings: async () => set({ settings: await readSettings() }),
      completeOnboarding: (preferences) => saveChanges(() => ({ ...preferences, onboarded: true })),
      updatePreferences: (preferences) => saveChanges(() => preferences),
      incrementPlansCreated: () =>
        saveChanges((current) => ({ plansCreated: current.plansCreated + 1 })),
    };
  });
}
