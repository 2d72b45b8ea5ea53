import type { ProductOrSubscription, RequestPurchaseProps, SubscriptionOffer } from 'expo-iap';

import type { PlanId } from '../../types/entitlement';

/** The same in both stores. Each plan is its own product, because Play omits the base plan. */
export const PRODUCT_IDS: Record<PlanId, string> = {
  monthly: 'app.chordlark.pro.monthly',
  annual: 'app.chordlark.pro.annual',
  lifetime: 'app.chordlark.pro.lifetime',
};

/** For a product that Play could not fetch, expo-iap returns a placeholder with an empty price. */
export function isAvailableProduct(product: ProductOrSubscription): boolean {
  return product.platform === 'ios' || product.productStatusAndroid === 'ok';
}

/** Promotional and win-back offers on iOS need a server's signature, so they do not count. */
export function findTrialOffer(product: ProductOrSubscription): SubscriptionOffer | undefined {
  return product.subscriptionOffers?.find(
    ({ paymentMode, type }) =>
      paymentMode === 'free-trial' && (product.platform === 'android' || type === 'introductory'),
  );
}

export function createPurchaseRequest(product: ProductOrSubscription): RequestPurchaseProps {
  const sku = product.id;
  if (product.type === 'in-app') {
    return { type: 'in-app', request: { apple: { sku }, google: { skus: [sku] } } };
  }
  // Without a token, expo-iap buys Play's first offer, which may not be the trial.
  const offerToken = findTrialOffer(product)?.offerTokenAndroid;
  const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
  return { type: 'subs', request: { apple: { sku }, google: { skus: [sku], subscriptionOffers } } };
}
