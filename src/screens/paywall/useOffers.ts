import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import type { Offer } from '../../services/billing/billing';

interface OffersState {
  status: 'loading' | 'failed' | 'loaded';
  offers: Offer[];
}

const LOADING_STATE: OffersState = { status: 'loading', offers: [] };

export function useOffers(): OffersState & { reloadOffers: () => void } {
  const { billing } = useServices();
  const [state, setState] = useState(LOADING_STATE);

  useEffect(() => {
    if (state.status !== 'loading') return;
    billing.getOffers().then(
      (offers) => setState({ status: 'loaded', offers }),
      () => setState({ status: 'failed', offers: [] }),
    );
  }, [billing, state.status]);

  return { ...state, reloadOffers: () => setState(LOADING_STATE) };
}
