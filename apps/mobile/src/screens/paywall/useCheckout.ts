import { useState } from 'react';

import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import type { BillingOutcome } from '../../state/accessStore';
import { useStores } from '../../state/StoresProvider';

type CheckoutState =
  { status: 'idle' | 'purchasing' | 'restoring' } | { status: 'finished'; outcome: BillingOutcome };

type Checkout = {
  checkout: CheckoutState;
  purchasePackage: (packageId: string) => void;
  restorePurchases: () => void;
  clearOutcome: () => void;
};

export function useCheckout(): Checkout {
  const { accessStore } = useStores();
  const { runExclusively } = useExclusiveAction();
  const [checkout, setCheckout] = useState<CheckoutState>({ status: 'idle' });

  function runTransaction(
    status: 'purchasing' | 'restoring',
    startTransaction: () => Promise<BillingOutcome>,
  ): void {
    runExclusively(async () => {
      setCheckout({ status });
      setCheckout({ status: 'finished', outcome: await startTransaction() });
    });
  }

  return {
    checkout,
    purchasePackage: (packageId) =>
      runTransaction('purchasing', () => accessStore.getState().purchasePackage(packageId)),
    restorePurchases: () => runTransaction('restoring', accessStore.getState().restorePurchases),
    clearOutcome() {
      if (checkout.status === 'finished') setCheckout({ status: 'idle' });
    },
  };
}
