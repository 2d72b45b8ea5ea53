import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { useEntitlement } from '../../hooks/useStores';
import type { Offer } from '../../services/billing/billing';

interface OffersQuery {
  /** Null while loading, and empty when the store is unreachable. */
  offers: Offer[] | null;
  reloadOffers: () => void;
}

/** Each load also refreshes the entitlement, so that an account with Pro does not buy it twice. */
export function useOffers(): OffersQuery {
  const { billing } = useServices();
  const refreshEntitlement = useEntitlement((state) => state.refreshEntitlement);
  const [offers, setOffers] = useState<Offer[] | null>(null);

  useEffect(() => {
    if (offers !== null) return;
    void refreshEntitlement();
    billing.getOffers().then(setOffers, () => setOffers([]));
  }, [billing, refreshEntitlement, offers]);

  return { offers, reloadOffers: () => setOffers(null) };
}
