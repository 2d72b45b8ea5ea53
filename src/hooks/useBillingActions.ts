import { useRef, useState } from 'react';

import { useServices } from './useServices';
import { useStores } from './useStores';
import {
  type BillingMessage,
  describeBillingFailure,
  NOTHING_TO_RESTORE_MESSAGE,
  RESTORED_MESSAGE,
} from '../services/billing/billingMessages';
import { showToast } from '../services/toast';
import type { PlanId } from '../types/entitlement';

type BillingRequest = 'buy' | 'restore' | 'manage';
type FailureHandler = (message: BillingMessage) => void;

interface BillingActions {
  /** While it is not null, every action is ignored. */
  activeRequest: BillingRequest | null;
  buyPlan: (planId: PlanId, onFailure: FailureHandler) => Promise<void>;
  restorePurchases: () => Promise<void>;
  manageSubscription: () => Promise<void>;
}

/** The actions never reject. `restorePurchases` and `manageSubscription` report with a toast. */
export function useBillingActions(): BillingActions {
  const { billing } = useServices();
  const { entitlementStore } = useStores();
  const [activeRequest, setActiveRequest] = useState<BillingRequest | null>(null);
  // A second tap can arrive before the render that reflects `activeRequest`.
  const isBusyRef = useRef(false);

  async function runRequest(
    request: BillingRequest,
    send: () => Promise<void>,
    onFailure: FailureHandler = showToast,
  ): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setActiveRequest(request);
    try {
      await send();
    } catch (error) {
      const message = describeBillingFailure(error);
      if (message) onFailure(message);
    }
    isBusyRef.current = false;
    setActiveRequest(null);
  }

  async function restorePurchases(): Promise<void> {
    await entitlementStore.getState().restorePurchases();
    showToast(entitlementStore.getState().isPro ? RESTORED_MESSAGE : NOTHING_TO_RESTORE_MESSAGE);
  }

  return {
    activeRequest,
    buyPlan: (planId, onFailure) =>
      runRequest('buy', () => entitlementStore.getState().buyPlan(planId), onFailure),
    restorePurchases: () => runRequest('restore', restorePurchases),
    manageSubscription: () => runRequest('manage', () => billing.openSubscriptionSettings()),
  };
}
