import {
  type Billing,
  BillingError,
  type BillingErrorCode,
  type Offer,
} from '../src/services/billing/billing';
import type { KeyValueStorage } from '../src/services/keyValueStorage';
import {
  type Entitlement,
  type EntitlementSource,
  TRIAL_DAY_COUNT,
} from '../src/types/entitlement';
import { MS_PER_DAY } from '../src/utils/time';

export const FAKE_PURCHASE_STORAGE_KEY = 'fakeBillingPurchase';

const PERIOD_DAYS = {
  trial: TRIAL_DAY_COUNT,
  monthly: 30,
  annual: 365,
  lifetime: null,
  none: null,
};
const OFFERS: Offer[] = [
  { planId: 'monthly', displayPrice: '$4.99', isTrialEligible: false },
  { planId: 'annual', displayPrice: '$29.99', isTrialEligible: true },
  { planId: 'lifetime', displayPrice: '$69.99', isTrialEligible: false },
];

export interface FakeBillingSettings {
  delayMs: number;
  /** The result of `buy`. `offline` also fails every other call. */
  outcome: 'success' | BillingErrorCode;
  /** `restore` finds a lifetime purchase made on another device. */
  restoresLifetime: boolean;
}

export interface FakeBilling extends Billing {
  readonly settings: FakeBillingSettings;
  /** Changes the purchase from the store's side, as an approval or a lapse does. */
  setPurchase(source: EntitlementSource): Promise<void>;
}

export function createFakeEntitlement(source: EntitlementSource): Entitlement {
  const periodDays = PERIOD_DAYS[source];
  return {
    pro: source !== 'none',
    source,
    expiresAt:
      periodDays === null ? null : new Date(Date.now() + periodDays * MS_PER_DAY).toISOString(),
    checkedAt: new Date().toISOString(),
  };
}

export function createFakeBilling(
  storage: KeyValueStorage,
  initialSettings: Partial<FakeBillingSettings> = {},
): FakeBilling {
  const settings: FakeBillingSettings = {
    delayMs: 0,
    outcome: 'success',
    restoresLifetime: false,
    ...initialSettings,
  };
  const listeners = new Set<(entitlement: Entitlement) => void>();

  async function connectToStore(): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve, settings.delayMs));
    if (settings.outcome === 'offline') throw new BillingError('offline', 'outcome is "offline"');
  }

  async function readPurchase(): Promise<Entitlement> {
    const json = await storage.getItem(FAKE_PURCHASE_STORAGE_KEY);
    const purchase: Entitlement = json === null ? createFakeEntitlement('none') : JSON.parse(json);
    const isExpired = purchase.expiresAt !== null && Date.parse(purchase.expiresAt) < Date.now();
    return isExpired
      ? createFakeEntitlement('none')
      : { ...purchase, checkedAt: new Date().toISOString() };
  }

  async function writePurchase(source: EntitlementSource): Promise<Entitlement> {
    const purchase = createFakeEntitlement(source);
    await storage.setItem(FAKE_PURCHASE_STORAGE_KEY, JSON.stringify(purchase));
    return purchase;
  }

  return {
    settings,
    async getOffers() {
      await connectToStore();
      return OFFERS;
    },
    async buy(planId) {
      await connectToStore();
      if (settings.outcome !== 'success') {
        throw new BillingError(settings.outcome, `outcome is "${settings.outcome}"`);
      }
      return writePurchase(planId === 'annual' ? 'trial' : planId);
    },
    async restore() {
      await connectToStore();
      return settings.restoresLifetime ? writePurchase('lifetime') : readPurchase();
    },
    async getEntitlement() {
      await connectToStore();
      return readPurchase();
    },
    openSubscriptionSettings: connectToStore,
    addEntitlementListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async setPurchase(source) {
      const purchase = await writePurchase(source);
      listeners.forEach((listener) => listener(purchase));
    },
  };
}
