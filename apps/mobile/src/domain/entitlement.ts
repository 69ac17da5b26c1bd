import { millisecondsInDay } from 'date-fns/constants';
import * as z from 'zod';

const CACHE_LIFETIME_MS = 7 * millisecondsInDay;

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  productId: z.string().nullable(),
  expiresAt: z.iso.datetime({ offset: true }).nullable(),
  checkedAt: z.iso.datetime(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** Ignores `expiresAt`: a subscription renews even while the phone cannot reach the store. */
export function isProActive(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.isPro) return false;
  return now.getTime() - Date.parse(entitlement.checkedAt) <= CACHE_LIFETIME_MS;
}
