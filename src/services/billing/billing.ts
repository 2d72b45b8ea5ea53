import type { Entitlement, PlanId } from '../../types/entitlement';
import type { Unsubscribe } from '../../types/subscription';

export interface Offer {
  planId: PlanId;
  /** Localized by the store. */
  displayPrice: string;
  isTrialEligible: boolean;
}

export type BillingErrorCode = 'offline' | 'cancelled' | 'refused' | 'pending';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode, message: string) {
    super(message);
    this.name = 'BillingError';
    this.code = code;
  }
}

/** Every promise rejects with a `BillingError`. An unreachable store gives code `offline`. */
export interface Billing {
  getOffers(): Promise<Offer[]>;
  buy(planId: PlanId): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Opens the store's page for changing or cancelling a subscription. */
  openSubscriptionSettings(): Promise<void>;
  /** Reports a purchase that completes outside `buy`, such as a pending one that is approved. */
  addEntitlementListener(listener: (entitlement: Entitlement) => void): Unsubscribe;
}
