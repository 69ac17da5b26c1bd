import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as z from 'zod';

import { parseJson } from '../domain/parseJson';

/** Resolves to undefined for a missing or invalid value, and rejects when the read itself fails. */
export async function readJson<Value>(
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  const json = await AsyncStorage.getItem(key);
  return json === null ? undefined : parseJson(schema, json);
}

export async function writeJson(key: string, value: unknown): Promise<void> {
  const previousJson = await AsyncStorage.getItem(key);
  try {
    await AsyncStorage.setItem(key, JSON.stringify(value));
  } catch (error) {
    // iOS keeps a failed write in its memory cache. The rollback resets that cache even if it
    // fails to reach the disk as well.
    const rollback =
      previousJson === null
        ? AsyncStorage.removeItem(key)
        : AsyncStorage.setItem(key, previousJson);
    await Promise.allSettled([rollback]);
    throw error;
  }
}
