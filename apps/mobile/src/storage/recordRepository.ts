import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';

import { parseJson } from '../domain/parseJson';
import { type PlanRecord, planRecordSchema } from '../domain/plan';
import { writeJson } from './jsonStorage';

const SCHEMA_VERSION = 1;
const KEY_PREFIX = 'plan:';

const envelopeSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  record: planRecordSchema,
});

type RecordListing = {
  recordIds: string[];
  /** AsyncStorage reports its own corruption as an empty store, so an empty one proves nothing. */
  isStorageEmpty: boolean;
};

export async function listRecords(): Promise<RecordListing> {
  const keys = await AsyncStorage.getAllKeys();
  const recordKeys = keys.filter((key) => key.startsWith(KEY_PREFIX));
  return {
    recordIds: recordKeys.map((key) => key.slice(KEY_PREFIX.length)),
    isStorageEmpty: keys.length === 0,
  };
}

/** A corrupt record, or one with a newer `schemaVersion`, is counted and left untouched. */
export async function readRecords(
  recordIds: string[],
): Promise<{ records: PlanRecord[]; unreadableCount: number }> {
  const entries = await AsyncStorage.multiGet(recordIds.map(getRecordKey));
  const envelopes = entries.flatMap(([, json]) =>
    json === null ? [] : [parseJson(envelopeSchema, json)],
  );
  const records = envelopes.flatMap((envelope) => envelope?.record ?? []);
  return { records, unreadableCount: envelopes.length - records.length };
}

export function writeRecord(record: PlanRecord): Promise<void> {
  return writeJson(getRecordKey(record.id), { schemaVersion: SCHEMA_VERSION, record });
}

export function deleteRecord(recordId: string): Promise<void> {
  return AsyncStorage.removeItem(getRecordKey(recordId));
}

function getRecordKey(recordId: string): string {
  return KEY_PREFIX + recordId;
}
