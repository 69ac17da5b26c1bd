import { createStore, type StoreApi } from 'zustand';

import { type Entitlement, isProActive } from '../domain/entitlement';
import { DEFAULT_FREE_PLANS } from '../domain/quota';
import { applyTimeout } from '../domain/timeout';
import { type BillingFailure, classifyBillingError } from '../services/billing';
import type { Services } from '../services/services';
import {
  readEntitlement,
  readFreePlans,
  writeEntitlement,
  writeFreePlans,
} from '../storage/accessRepository';

const ENTITLEMENT_CHECK_TIMEOUT_MS = 2000;

export type BillingOutcome =
  'activated' | 'cancelled' | 'pending' | 'nothingToRestore' | BillingFailure;

/** What the user may create: the Pro entitlement and the number of free plans. */
export type AccessState = {
  entitlement: Entitlement | null;
  isPro: boolean;
  freePlans: number;
  loadAccess: () => Promise<void>;
  /** Never rejects: the stored value stays in use. */
  refreshFreePlans: () => Promise<void>;
  /** Never rejects, and stops waiting for a slow store, whose late reply still applies. */
  refreshEntitlement: () => Promise<void>;
  purchasePackage: (packageId: string) => Promise<BillingOutcome>;
  restorePurchases: () => Promise<BillingOutcome>;
};

export function createAccessStore({
  api,
  billing,
}: Pick<Services, 'api' | 'billing'>): StoreApi<AccessState> {
  let replyCount = 0;
  let acceptedReplyNumber = 0;
  let runningPurchase: Promise<Entitlement | 'cancelled'> | null = null;

  return createStore<AccessState>((set, get) => {
    function setEntitlement(entitlement: Entitlement | null): void {
      set({ entitlement, isPro: isProActive(entitlement, new Date()) });
    }

    async function acceptEntitlement(reply: Entitlement, replyNumber: number): Promise<void> {
      if (replyNumber < acceptedReplyNumber) return;
      acceptedReplyNumber = replyNumber;
      const entitlement = { ...reply, checkedAt: new Date().toISOString() };
      setEntitlement(entitlement);
      // A purchase stays valid when its cache cannot be written; the next check writes it again.
      await Promise.allSettled([writeEntitlement(entitlement)]);
    }

    async function checkEntitlement(): Promise<void> {
      // Numbered before the request, so that a slow reply cannot undo a later purchase or check.
      const replyNumber = ++replyCount;
      await acceptEntitlement(await billing.getEntitlement(), replyNumber);
    }

    async function fetchFreePlans(): Promise<void> {
      const freePlans = await api.fetchFreePlans();
      set({ freePlans });
      await writeFreePlans(freePlans);
    }

    return {
      entitlement: null,
      isPro: false,
      freePlans: DEFAULT_FREE_PLANS,

      async loadAccess() {
        const [entitlement, freePlans] = await Promise.all([readEntitlement(), readFreePlans()]);
        setEntitlement(entitlement);
        set({ freePlans });
      },

      async refreshFreePlans() {
        await Promise.allSettled([fetchFreePlans()]);
      },

      async refreshEntitlement() {
        try {
          await applyTimeout(checkEntitlement(), ENTITLEMENT_CHECK_TIMEOUT_MS);
        } catch {
          // The cache keeps its `checkedAt` and may have expired since it was last evaluated.
          setEntitlement(get().entitlement);
        }
      },

      async purchasePackage(packageId) {
        try {
          // A Paywall that is reopened during a slow purchase waits for that purchase.
          runningPurchase ??= billing.purchase(packageId);
          const reply = await runningPurchase;
          if (reply === 'cancelled') return 'cancelled';
          await acceptEntitlement(reply, ++replyCount);
          return reply.isPro ? 'activated' : 'pending';
        } catch (error) {
          return classifyBillingError(error);
        } finally {
          runningPurchase = null;
        }
      },

      async restorePurchases() {
        try {
          const reply = await billing.restore();
          await acceptEntitlement(reply, ++replyCount);
          return reply.isPro ? 'activated' : 'nothingToRestore';
        } catch (error) {
          return classifyBillingError(error);
        }
      },
    };
  });
}
