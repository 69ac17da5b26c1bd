import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '../domain/settings';
import { readJson, writeJson } from './jsonStorage';
import { listRecords, readRecords } from './recordRepository';

const SETTINGS_KEY = 'settings';

/** Missing or invalid settings become the defaults, with the stored plans counted as created. */
export async function readSettings(): Promise<Settings> {
  const settings = await readJson(SETTINGS_KEY, settingsSchema);
  return settings ?? { ...DEFAULT_SETTINGS, plansCreated: await countStoredPlans() };
}

export function writeSettings(settings: Settings): Promise<void> {
  return writeJson(SETTINGS_KEY, settings);
}

async function countStoredPlans(): Promise<number> {
  const { recordIds } = await listRecords();
  const { records } = await readRecords(recordIds);
  return records.filter((record) => record.kind === 'plan').length;
}
