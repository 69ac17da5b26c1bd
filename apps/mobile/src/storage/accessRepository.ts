import * as z from 'zod';

import { type Entitlement, entitlementSchema } from '../domain/entitlement';
import { DEFAULT_FREE_PLANS } from '../domain/quota';
import { readJson, writeJson } from './jsonStorage';

const ENTITLEMENT_KEY = 'entitlement';
const FREE_PLANS_KEY = 'freePlans';

export async function readEntitlement(): Promise<Entitlement | null> {
  return (await readJson(ENTITLEMENT_KEY, entitlementSchema)) ?? null;
}

export function writeEntitlement(entitlement: Entitlement): Promise<void> {
  return writeJson(ENTITLEMENT_KEY, entitlement);
}

export async function readFreePlans(): Promise<number> {
  return (await readJson(FREE_PLANS_KEY, z.int().nonnegative())) ?? DEFAULT_FREE_PLANS;
}

export function writeFreePlans(freePlans: number): Promise<void> {
  return writeJson(FREE_PLANS_KEY, freePlans);
}
