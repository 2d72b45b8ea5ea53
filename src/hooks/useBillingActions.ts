import { useRef, useState } from 'react';

import { useServices } from './useServices';
import { useStores } from './useStores';
import {
  type BillingMessage,
  describeBillingFailure,
  NOTHING_TO_RESTORE_MESSAGE,
  RESTORED_MESSAGE,
} from '../services/billing/billingMessages';
import type { PlanId } from '../types/entitlement';

type BillingRequest = 'buy' | 'restore' | 'manage';

interface BillingActions {
  /** While it is not null, every action is ignored. */
  activeRequest: BillingRequest | null;
  buyPlan: (planId: PlanId) => Promise<void>;
  restorePurchases: () => Promise<void>;
  manageSubscription: () => Promise<void>;
}

/** The actions never reject: `onMessage` receives each outcome that the user must be told. */
export function useBillingActions(onMessage: (message: BillingMessage) => void): BillingActions {
  const { billing } = useServices();
  const { entitlementStore } = useStores();
  const [activeRequest, setActiveRequest] = useState<BillingRequest | null>(null);
  // A second tap can arrive before the render that reflects `activeRequest`.
  const isBusyRef = useRef(false);

  async function runRequest(request: BillingRequest, send: () => Promise<void>): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setActiveRequest(request);
    try {
      await send();
    } catch (error) {
      const message = describeBillingFailure(error);
      if (message) onMessage(message);
    }
    isBusyRef.current = false;
    setActiveRequest(null);
  }

  async function restorePurchases(): Promise<void> {
    await entitlementStore.getState().restorePurchases();
    onMessage(entitlementStore.getState().isPro ? RESTORED_MESSAGE : NOTHING_TO_RESTORE_MESSAGE);
  }

  return {
    activeRequest,
    buyPlan: (planId) => runRequest('buy', () => entitlementStore.getState().buyPlan(planId)),
    restorePurchases: () => runRequest('restore', restorePurchases),
    manageSubscription: () => runRequest('manage', () => billing.openSubscriptionSettings()),
  };
}
