import { File, Paths } from 'expo-file-system';

import type { Plan, PlanRecord } from '../../src/domain/plan';
import { DEFAULT_SETTINGS, type Settings } from '../../src/domain/settings';
import { storedValues } from './fakes/asyncStorage';
import { listFiles, writeImageFile } from './fakes/files';

export function seedSettings(settings: Partial<Settings> = {}) {
  storedValues.set(
    'settings',
    JSON.stringify({ ...DEFAULT_SETTINGS, onboarded: true, ...settings }),
  );
}

export function seedRecords(records: PlanRecord[]) {
  for (const record of records) {
    storedValues.set(`plan:${record.id}`, JSON.stringify({ schemaVersion: 1, record }));
    writeImageFile(new File(Paths.document, record.photoUri), {
      width: record.photoWidth,
      height: record.photoHeight,
    });
  }
}

export function seedProEntitlement(checkedAt: Date) {
  storedValues.set(
    'entitlement',
    JSON.stringify({ isPro: true, productId: 'pro.yearly', expiresAt: null, checkedAt }),
  );
}

export function getStoredValue(key: string) {
  return JSON.parse(storedValues.get(key) ?? 'null');
}

export function getStoredRecords(): PlanRecord[] {
  return [...storedValues.keys()]
    .filter((key) => key.startsWith('plan:'))
    .map((key) => getStoredValue(key).record);
}

/** Returns the only stored plan. */
export function getStoredPlan(): Plan {
  const plans = getStoredRecords().filter((record) => record.kind === 'plan');
  expect(plans).toHaveLength(1);
  return plans[0];
}

export function getPlansCreated(): number {
  return getStoredValue('settings').plansCreated;
}

export function getStoredPhotoUris(): string[] {
  return listFiles(Paths.document);
}

export function getTemporaryFiles(): string[] {
  return listFiles(Paths.cache);
}
