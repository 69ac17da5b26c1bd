import { addDays } from 'date-fns/addDays';

import type { Entitlement } from '../src/domain/entitlement';
import {
  type Billing,
  type BillingPackage,
  BillingUnavailableError,
  PurchaseRefusedError,
} from '../src/services/billing';

export const BILLING_MODES = [
  'succeed',
  'cancel',
  'slow',
  'unreachable',
  'refuse',
  'absent',
] as const;
export type BillingMode = (typeof BILLING_MODES)[number];

export const SLOW_BILLING_DELAY_MS = 5000;

const PACKAGES: BillingPackage[] = [
  { id: 'pro.yearly', period: 'yearly', priceText: '$29.99', trialDays: 7 },
  { id: 'pro.monthly', period: 'monthly', priceText: '$4.99', trialDays: 3 },
];

export type FakeBilling = Billing & {
  getMode: () => BillingMode;
  setMode: (mode: BillingMode) => void;
  /** The store account keeps its subscription, but this installation needs Restore to see it. */
  simulateReinstall: () => void;
};

export function createFakeBilling(): FakeBilling {
  let mode: BillingMode = 'succeed';
  let accountProductId: string | null = null;
  let installationProductId: string | null = null;

  async function contactStore(): Promise<void> {
    if (mode === 'absent') throw new BillingUnavailableError('billing mode is "absent"');
    if (mode === 'unreachable') throw new Error('billing mode is "unreachable"');
    if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_BILLING_DELAY_MS));
  }

  async function startTransaction(): Promise<void> {
    await contactStore();
    if (mode === 'refuse') throw new PurchaseRefusedError('billing mode is "refuse"');
  }

  function createEntitlement(): Entitlement {
    const now = new Date();
    const isPro = installationProductId !== null;
    return {
      isPro,
      productId: installationProductId,
      expiresAt: isPro ? addDays(now, 30).toISOString() : null,
      checkedAt: now.toISOString(),
    };
  }

  return {
    async getPackages() {
      await contactStore();
      return PACKAGES;
    },
    async purchase(id) {
      await startTransaction();
      if (mode === 'cancel') return 'cancelled';
      accountProductId = id;
      installationProductId = id;
      return createEntitlement();
    },
    async restore() {
      await startTransaction();
      installationProductId = accountProductId;
      return createEntitlement();
    },
    async getEntitlement() {
      await contactStore();
      return createEntitlement();
    },
    getMode: () => mode,
    setMode(newMode) {
      mode = newMode;
    },
    simulateReinstall() {
      installationProductId = null;
    },
  };
}
