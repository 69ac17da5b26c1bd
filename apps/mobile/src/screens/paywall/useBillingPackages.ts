import { useEffect, useState } from 'react';

import {
  type Billing,
  type BillingFailure,
  type BillingPackage,
  classifyBillingError,
} from '../../services/billing';
import { useServices } from '../../state/StoresProvider';

type Catalog =
  | { status: 'loading' }
  | { status: 'loaded'; packages: BillingPackage[]; selectedPackage: BillingPackage }
  | { status: 'failed'; failure: BillingFailure };

type BillingPackages = {
  catalog: Catalog;
  selectPackage: (selectedPackage: BillingPackage) => void;
  reloadPackages: () => void;
};

export function useBillingPackages(): BillingPackages {
  const { billing } = useServices();
  const [catalog, setCatalog] = useState<Catalog>({ status: 'loading' });

  useEffect(() => {
    if (catalog.status === 'loading') void loadCatalog(billing).then(setCatalog);
  }, [billing, catalog.status]);

  return {
    catalog,
    selectPackage(selectedPackage) {
      if (catalog.status === 'loaded') setCatalog({ ...catalog, selectedPackage });
    },
    reloadPackages: () => setCatalog({ status: 'loading' }),
  };
}

async function loadCatalog(billing: Billing): Promise<Catalog> {
  try {
    const packages = await billing.getPackages();
    const selectedPackage = packages.find(({ period }) => period === 'yearly') ?? packages[0];
    return selectedPackage
      ? { status: 'loaded', packages, selectedPackage }
      : { status: 'failed', failure: 'unavailable' };
  } catch (error) {
    return { status: 'failed', failure: classifyBillingError(error) };
  }
}
