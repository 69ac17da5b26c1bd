import type { Entitlement } from '../domain/entitlement';

export type BillingPackage = {
  id: string;
  period: 'monthly' | 'yearly';
  /** Formatted by the store, in the user's currency. */
  priceText: string;
  trialDays: number;
};

/** Any rejection other than the two errors below means that the store could not be reached. */
export type Billing = {
  getPackages: () => Promise<BillingPackage[]>;
  purchase: (id: string) => Promise<Entitlement | 'cancelled'>;
  restore: () => Promise<Entitlement>;
  getEntitlement: () => Promise<Entitlement>;
};

export class BillingUnavailableError extends Error {}
export class PurchaseRefusedError extends Error {}

export type BillingFailure = 'unavailable' | 'refused' | 'unreachable';

export function classifyBillingError(error: unknown): BillingFailure {
  if (error instanceof BillingUnavailableError) return 'unavailable';
  return error instanceof PurchaseRefusedError ? 'refused' : 'unreachable';
}

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new BillingUnavailableError('this build has no store billing'));
}

/** The billing of a build that is not connected to an app store. */
export const unavailableBilling: Billing = {
  getPackages: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
};
