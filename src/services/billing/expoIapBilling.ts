import {
  currentEntitlementIOS,
  deepLinkToSubscriptions,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  isEligibleForIntroOfferIOS,
  type ProductOrSubscription,
  type Purchase,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';

import { type Billing, BillingError, type Offer } from './billing';
import { convertStoreErrors, isAlreadyOwnedError } from './storeErrors';
import {
  createPurchaseRequest,
  findTrialOffer,
  isAvailableProduct,
  PRODUCT_IDS,
} from './storeProducts';
import { createEntitlement, isActivePurchase, isUnacknowledged } from './storePurchases';
import { type Entitlement, PLAN_IDS, type PlanId } from '../../types/entitlement';

/** Precedes every request, because Play can disconnect at any time. A no-op while connected. */
async function connectToStore(): Promise<void> {
  if (!(await initConnection())) throw new BillingError('offline', 'initConnection returned false');
}

async function loadProducts(planIds: readonly PlanId[]): Promise<ProductOrSubscription[]> {
  const skus = planIds.map((planId) => PRODUCT_IDS[planId]);
  const products = (await fetchProducts({ skus, type: 'all' }))?.filter(isAvailableProduct);
  if (!products?.length) {
    throw new BillingError('offline', `fetchProducts returned no product for ${skus.join(', ')}`);
  }
  return products;
}

/** Play lists only the offers that the account can use. The App Store lists all of them. */
async function isTrialEligible(product: ProductOrSubscription): Promise<boolean> {
  if (product.type !== 'subs' || !findTrialOffer(product)) return false;
  if (product.platform === 'android') return true;
  const groupId = product.subscriptionGroupIdIOS;
  return groupId ? isEligibleForIntroOfferIOS(groupId) : false;
}

async function getOffers(): Promise<Offer[]> {
  await connectToStore();
  const products = await loadProducts(PLAN_IDS);
  const offers: Offer[] = [];
  for (const planId of PLAN_IDS) {
    const product = products.find(({ id }) => id === PRODUCT_IDS[planId]);
    if (!product) continue;
    const { displayPrice } = product;
    offers.push({ planId, displayPrice, isTrialEligible: await isTrialEligible(product) });
  }
  return offers;
}

/**
 * Play refunds a purchase that is not acknowledged in three days. A failure does not withhold Pro:
 * `getEntitlement` retries on Android, and iOS sends an unfinished transaction again at launch.
 */
function acknowledgePurchase(purchase: Purchase): void {
  if (purchase.purchaseState !== 'purchased') return;
  finishTransaction({ purchase, isConsumable: false }).catch(console.warn);
}

/** `getAvailablePurchases` omits an iOS subscription that is in its billing grace period. */
async function getGracePeriodPurchases(products: ProductOrSubscription[]): Promise<Purchase[]> {
  const purchases = await Promise.all(
    products
      .filter(({ platform, type }) => platform === 'ios' && type === 'subs')
      .map(({ id }) => currentEntitlementIOS(id)),
  );
  return purchases.filter((purchase) => purchase !== null && purchase !== undefined);
}

async function getEntitlement(): Promise<Entitlement> {
  await connectToStore();
  const purchases = await getAvailablePurchases();
  purchases.filter(isUnacknowledged).forEach(acknowledgePurchase);
  const entitlement = createEntitlement(purchases, new Date());
  if (entitlement.pro) return entitlement;

  // The purchase list is read from the device, where a renewal is missing while offline. "Not Pro"
  // is therefore reported only after the product query, which needs the store, has succeeded.
  const products = await loadProducts(PLAN_IDS);
  return createEntitlement(await getGracePeriodPurchases(products), new Date());
}

/** Both native modules settle the promise of `requestPurchase` with the outcome. */
async function purchaseProduct(product: ProductOrSubscription): Promise<Purchase[]> {
  try {
    const result = await requestPurchase(createPurchaseRequest(product));
    return result ? [result].flat() : [];
  } catch (error) {
    if (!isAlreadyOwnedError(error)) throw error;
    return (await getAvailablePurchases()).filter(({ productId }) => productId === product.id);
  }
}

async function buyPlan(planId: PlanId): Promise<Entitlement> {
  await connectToStore();
  const [product] = await loadProducts([planId]);
  const purchases = await purchaseProduct(product);
  purchases.forEach(acknowledgePurchase);
  const entitlement = createEntitlement(purchases, new Date());
  if (entitlement.pro) return entitlement;

  const isPending = purchases.some(({ purchaseState }) => purchaseState === 'pending');
  throw new BillingError(isPending ? 'pending' : 'refused', `No paid purchase of ${product.id}`);
}

async function restoreEntitlement(): Promise<Entitlement> {
  await connectToStore();
  try {
    await restorePurchases();
  } catch (error) {
    // On iOS a dismissed sign-in prompt fails the synchronization, yet the purchase may be listed.
    const entitlement = await getEntitlement();
    if (entitlement.pro) return entitlement;
    throw error;
  }
  return getEntitlement();
}

/** Create one for the app's lifetime: it acknowledges every purchase that the store reports. */
export function createExpoIapBilling(): Billing {
  const listeners = new Set<(entitlement: Entitlement) => void>();

  async function handlePurchaseUpdate(purchase: Purchase): Promise<void> {
    acknowledgePurchase(purchase);
    if (!isActivePurchase(purchase, new Date())) return;
    // The other purchases are included so that a renewal does not replace Lifetime.
    const entitlement = createEntitlement(
      [purchase, ...(await getAvailablePurchases())],
      new Date(),
    );
    if (entitlement.pro) listeners.forEach((listener) => listener(entitlement));
  }

  purchaseUpdatedListener((purchase) => handlePurchaseUpdate(purchase).catch(console.warn));

  return {
    getOffers: () => convertStoreErrors(getOffers(), 'offline'),
    buy: (planId) => convertStoreErrors(buyPlan(planId), 'refused'),
    restore: () => convertStoreErrors(restoreEntitlement(), 'offline'),
    getEntitlement: () => convertStoreErrors(getEntitlement(), 'offline'),
    openSubscriptionSettings: () => convertStoreErrors(deepLinkToSubscriptions(), 'offline'),
    addEntitlementListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
