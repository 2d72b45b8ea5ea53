import * as expoIap from 'expo-iap';

import {
  ANDROID_PRODUCTS,
  ANNUAL_ID,
  createAndroidPurchase,
  createIosPurchase,
  createUnfetchedAndroidProduct,
  IOS_PRODUCTS,
  LIFETIME_ID,
} from '../../../../test/support/storeRecords';
import { createExpoIapBilling } from '../expoIapBilling';

jest.mock('expo-iap', () => ({
  ...jest.requireActual('expo-iap/build/types'),
  currentEntitlementIOS: jest.fn(),
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  initConnection: jest.fn(),
  isEligibleForIntroOfferIOS: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

const iap = jest.mocked(expoIap);
const { ErrorCode } = expoIap;

function createStoreError(code: expoIap.ErrorCode) {
  return Object.assign(new Error(code), { code });
}

function createBilling(products: expoIap.ProductOrSubscription[] = IOS_PRODUCTS) {
  jest.setSystemTime(new Date('2027-03-10T00:00:00Z'));
  jest.clearAllMocks();
  iap.initConnection.mockResolvedValue(true);
  iap.fetchProducts.mockImplementation(async ({ skus }) =>
    products.filter(({ id }) => skus.includes(id)),
  );
  iap.isEligibleForIntroOfferIOS.mockResolvedValue(true);
  iap.getAvailablePurchases.mockResolvedValue([]);
  iap.currentEntitlementIOS.mockResolvedValue(null);
  iap.finishTransaction.mockResolvedValue();
  iap.restorePurchases.mockResolvedValue();
  return createExpoIapBilling();
}

describe('getOffers', () => {
  it.each([
    ['iOS', IOS_PRODUCTS],
    ['Android', ANDROID_PRODUCTS],
  ])('lists the localized %s prices in plan order', async (_platform, products) => {
    expect(await createBilling(products).getOffers()).toEqual([
      { planId: 'monthly', displayPrice: '4,99 €', isTrialEligible: false },
      { planId: 'annual', displayPrice: '29,99 €', isTrialEligible: true },
      { planId: 'lifetime', displayPrice: '69,99 €', isTrialEligible: false },
    ]);
  });

  it('offers no trial to an iOS account that has used it', async () => {
    const billing = createBilling();
    iap.isEligibleForIntroOfferIOS.mockResolvedValue(false);
    expect((await billing.getOffers())[1].isTrialEligible).toBe(false);
  });

  it('omits a product that Google Play could not fetch', async () => {
    const products = ANDROID_PRODUCTS.map((product) =>
      product.id === ANNUAL_ID ? createUnfetchedAndroidProduct(ANNUAL_ID) : product,
    );
    const offers = await createBilling(products).getOffers();
    expect(offers.map(({ planId }) => planId)).toEqual(['monthly', 'lifetime']);
  });

  it('rejects with "offline" when the store returns no product', async () => {
    await expect(createBilling([]).getOffers()).rejects.toMatchObject({ code: 'offline' });
  });
});

describe('buy', () => {
  it.each([
    ['an iOS purchase', createIosPurchase()],
    ['an Android purchase list', [createAndroidPurchase()]],
  ])('resolves with Pro for %s', async (_description, result) => {
    const billing = createBilling();
    iap.requestPurchase.mockResolvedValue(result);
    expect(await billing.buy('monthly')).toMatchObject({ pro: true, source: 'monthly' });
  });

  it('finishes the transaction without consuming it', async () => {
    const billing = createBilling();
    const purchase = createIosPurchase();
    iap.requestPurchase.mockResolvedValue(purchase);
    await billing.buy('monthly');
    expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase, isConsumable: false });
  });

  it('resolves with Pro when finishTransaction fails', async () => {
    const billing = createBilling();
    jest.spyOn(console, 'warn').mockImplementation();
    iap.requestPurchase.mockResolvedValue(createIosPurchase());
    iap.finishTransaction.mockRejectedValue(createStoreError(ErrorCode.NetworkError));
    expect((await billing.buy('monthly')).pro).toBe(true);
  });

  it("passes the trial's offer token to Google Play", async () => {
    const billing = createBilling(ANDROID_PRODUCTS);
    iap.requestPurchase.mockResolvedValue([createAndroidPurchase({ productId: ANNUAL_ID })]);
    await billing.buy('annual');
    expect(iap.requestPurchase.mock.calls[0][0].request.google).toEqual({
      skus: [ANNUAL_ID],
      subscriptionOffers: [{ sku: ANNUAL_ID, offerToken: 'trial-token' }],
    });
  });

  it('requests Lifetime as a one-time product', async () => {
    const billing = createBilling(ANDROID_PRODUCTS);
    iap.requestPurchase.mockResolvedValue([createAndroidPurchase({ productId: LIFETIME_ID })]);
    await billing.buy('lifetime');
    expect(iap.requestPurchase).toHaveBeenCalledWith({
      type: 'in-app',
      request: { apple: { sku: LIFETIME_ID }, google: { skus: [LIFETIME_ID] } },
    });
  });

  it.each([
    [ErrorCode.UserCancelled, 'cancelled'],
    [ErrorCode.NetworkError, 'offline'],
    [ErrorCode.ServiceDisconnected, 'offline'],
    [ErrorCode.DeferredPayment, 'pending'],
    [ErrorCode.BillingUnavailable, 'refused'],
  ])('converts store error "%s" to "%s"', async (storeCode, expectedCode) => {
    const billing = createBilling();
    iap.requestPurchase.mockRejectedValue(createStoreError(storeCode));
    await expect(billing.buy('monthly')).rejects.toMatchObject({ code: expectedCode });
  });

  it('rejects with "pending" for a pending Android purchase', async () => {
    const billing = createBilling(ANDROID_PRODUCTS);
    iap.requestPurchase.mockResolvedValue([createAndroidPurchase({ purchaseState: 'pending' })]);
    await expect(billing.buy('monthly')).rejects.toMatchObject({ code: 'pending' });
  });

  it('resolves with the existing purchase when the product is already owned', async () => {
    const billing = createBilling(ANDROID_PRODUCTS);
    iap.requestPurchase.mockRejectedValue(createStoreError(ErrorCode.AlreadyOwned));
    iap.getAvailablePurchases.mockResolvedValue([createAndroidPurchase()]);
    expect((await billing.buy('monthly')).source).toBe('monthly');
  });
});

describe('getEntitlement', () => {
  it('reports no Pro when the reachable store lists no purchase', async () => {
    expect(await createBilling().getEntitlement()).toMatchObject({ pro: false, source: 'none' });
  });

  it.each([
    'initConnection',
    'getAvailablePurchases',
    'fetchProducts',
    'currentEntitlementIOS',
  ] as const)('rejects instead of reporting no Pro when %s fails', async (functionName) => {
    const billing = createBilling();
    iap[functionName].mockRejectedValue(new Error('unexpected failure'));
    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'offline' });
  });

  it('rejects instead of reporting no Pro when Google Play fetches no product', async () => {
    const billing = createBilling(
      ANDROID_PRODUCTS.map(({ id }) => createUnfetchedAndroidProduct(id)),
    );
    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'offline' });
  });

  it('rejects when initConnection returns false', async () => {
    const billing = createBilling();
    iap.initConnection.mockResolvedValue(false);
    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'offline' });
  });

  it('keeps Pro until the end of an iOS billing grace period', async () => {
    const billing = createBilling();
    iap.currentEntitlementIOS.mockResolvedValueOnce(
      createIosPurchase({
        expirationDateIOS: Date.parse('2027-03-08'),
        renewalInfoIOS: {
          willAutoRenew: true,
          gracePeriodExpirationDate: Date.parse('2027-03-24'),
        },
      }),
    );
    expect(await billing.getEntitlement()).toMatchObject({
      pro: true,
      expiresAt: '2027-03-24T00:00:00.000Z',
    });
  });

  it.each([
    { purchaseState: 'purchased', isAcknowledgedAndroid: false, expectedCallCount: 1 },
    { purchaseState: 'purchased', isAcknowledgedAndroid: true, expectedCallCount: 0 },
    { purchaseState: 'pending', isAcknowledgedAndroid: false, expectedCallCount: 0 },
  ] as const)(
    'acknowledges only a paid, unacknowledged purchase: %j',
    async ({ expectedCallCount, ...fields }) => {
      const billing = createBilling(ANDROID_PRODUCTS);
      iap.getAvailablePurchases.mockResolvedValue([createAndroidPurchase(fields)]);
      await billing.getEntitlement();
      expect(iap.finishTransaction).toHaveBeenCalledTimes(expectedCallCount);
    },
  );
});

describe('restore', () => {
  it('reads the purchases after synchronizing with the store', async () => {
    const billing = createBilling();
    iap.restorePurchases.mockImplementation(async () => {
      iap.getAvailablePurchases.mockResolvedValue([createIosPurchase({ productId: LIFETIME_ID })]);
    });
    expect((await billing.restore()).source).toBe('lifetime');
  });

  it('resolves with a purchase on the device when synchronization fails', async () => {
    const billing = createBilling();
    iap.restorePurchases.mockRejectedValue(new Error('AppStore.sync failed'));
    iap.getAvailablePurchases.mockResolvedValue([createIosPurchase({ productId: LIFETIME_ID })]);
    expect((await billing.restore()).source).toBe('lifetime');
  });

  it('rejects instead of reporting no Pro when synchronization fails', async () => {
    const billing = createBilling();
    iap.restorePurchases.mockRejectedValue(new Error('AppStore.sync failed'));
    await expect(billing.restore()).rejects.toMatchObject({ code: 'offline' });
  });
});

describe('addEntitlementListener', () => {
  async function getReportedSources(
    purchase: expoIap.Purchase,
    ownedPurchases: expoIap.Purchase[] = [],
  ) {
    const sources: string[] = [];
    createBilling().addEntitlementListener(({ source }) => sources.push(source));
    iap.getAvailablePurchases.mockResolvedValue(ownedPurchases);
    const [emitPurchase] = iap.purchaseUpdatedListener.mock.calls[0];
    await emitPurchase(purchase);
    return sources;
  }

  it('reports an approved purchase', async () => {
    expect(await getReportedSources(createAndroidPurchase())).toEqual(['monthly']);
  });

  it('keeps Lifetime when a subscription renews', async () => {
    const lifetimePurchase = createIosPurchase({ productId: LIFETIME_ID });
    expect(await getReportedSources(createIosPurchase(), [lifetimePurchase])).toEqual(['lifetime']);
  });

  it.each([
    ['pending', createAndroidPurchase({ purchaseState: 'pending' })],
    ['expired', createIosPurchase({ expirationDateIOS: Date.parse('2027-03-09') })],
    ['refunded', createIosPurchase({ revocationDateIOS: Date.parse('2027-03-09') })],
  ])('ignores a purchase that is %s', async (_state, purchase) => {
    expect(await getReportedSources(purchase)).toEqual([]);
  });
});
