import type { Purchase, PurchaseIOS } from 'expo-iap';

import { PRODUCT_IDS } from './storeProducts';
import type { Entitlement, PlanId } from '../../types/entitlement';
import { MS_PER_DAY } from '../../utils/time';

type SubscriptionPlanId = Exclude<PlanId, 'lifetime'>;
type Term = Pick<Entitlement, 'source' | 'expiresAt' | 'isExpiryEstimated'>;

const PLAN_PRECEDENCE: readonly PlanId[] = ['lifetime', 'annual', 'monthly'];
const MEAN_YEAR_MS = 365.25 * MS_PER_DAY;
const MEAN_PERIOD_MS: Record<SubscriptionPlanId, number> = {
  monthly: MEAN_YEAR_MS / 12,
  annual: MEAN_YEAR_MS,
};

function isApplePurchase(purchase: Purchase): purchase is PurchaseIOS {
  return purchase.store === 'apple';
}

/** Includes the billing grace period. Returns null for Google Play, which reports no expiry. */
function getExpiryMs(purchase: Purchase): number | null {
  if (!isApplePurchase(purchase) || !purchase.expirationDateIOS) return null;
  const graceEndMs = purchase.renewalInfoIOS?.gracePeriodExpirationDate ?? 0;
  return Math.max(purchase.expirationDateIOS, graceEndMs);
}

function estimateRenewalMs(purchaseMs: number, planId: SubscriptionPlanId, now: Date): number {
  const periodMs = MEAN_PERIOD_MS[planId];
  const elapsedPeriodCount = Math.floor(Math.max(0, now.getTime() - purchaseMs) / periodMs);
  return purchaseMs + (elapsedPeriodCount + 1) * periodMs;
}

function getTerm(purchase: Purchase, planId: PlanId, now: Date): Term {
  if (planId === 'lifetime') return { source: planId, expiresAt: null };
  const isTrial = isApplePurchase(purchase) && purchase.offerIOS?.paymentMode === 'free-trial';
  const reportedExpiryMs = getExpiryMs(purchase);
  const expiryMs = reportedExpiryMs ?? estimateRenewalMs(purchase.transactionDate, planId, now);
  return {
    source: isTrial ? 'trial' : planId,
    expiresAt: new Date(expiryMs).toISOString(),
    isExpiryEstimated: reportedExpiryMs === null,
  };
}

/** iOS also sends purchase events for refunded and for expired, unfinished transactions. */
export function isActivePurchase(purchase: Purchase, now: Date): boolean {
  if (purchase.purchaseState !== 'purchased') return false;
  if (isApplePurchase(purchase) && purchase.revocationDateIOS) return false;
  const expiryMs = getExpiryMs(purchase);
  return expiryMs === null || expiryMs > now.getTime();
}

export function isUnacknowledged(purchase: Purchase): boolean {
  return 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === false;
}

/** `ownedPurchases` are those that the store considers current. The longest plan is used. */
export function createEntitlement(ownedPurchases: readonly Purchase[], now: Date): Entitlement {
  const checkedAt = now.toISOString();
  const paidPurchases = ownedPurchases.filter(({ purchaseState }) => purchaseState === 'purchased');
  for (const planId of PLAN_PRECEDENCE) {
    const purchase = paidPurchases.find(({ productId }) => productId === PRODUCT_IDS[planId]);
    if (purchase) return { pro: true, ...getTerm(purchase, planId, now), checkedAt };
  }
  return { pro: false, source: 'none', expiresAt: null, checkedAt };
}
