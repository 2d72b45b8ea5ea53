import {
  ANNUAL_ID,
  createAndroidPurchase,
  createIosPurchase,
  LIFETIME_ID,
} from '../../../../test/support/storeRecords';
import { createEntitlement } from '../storePurchases';

const NOW = new Date('2027-03-10T00:00:00Z');

describe('createEntitlement', () => {
  it('uses the expiry of an iOS subscription', () => {
    expect(createEntitlement([createIosPurchase()], NOW)).toEqual({
      pro: true,
      source: 'monthly',
      expiresAt: '2027-04-01T00:00:00.000Z',
      isExpiryEstimated: false,
      checkedAt: '2027-03-10T00:00:00.000Z',
    });
  });

  it('reports source "trial" for an iOS free trial', () => {
    const offerIOS = { id: '', type: 'introductory', paymentMode: 'free-trial' };
    const purchase = createIosPurchase({ productId: ANNUAL_ID, offerIOS });
    expect(createEntitlement([purchase], NOW).source).toBe('trial');
  });

  it.each([
    ['monthly', '2027-03-01', '2027-03-31'],
    ['monthly', '2026-01-20', '2027-03-22'],
    ['annual', '2025-06-01', '2027-06-01'],
  ])(
    'estimates that an Android %s plan bought on %s renews on %s',
    (planId, purchaseDate, expectedDate) => {
      const purchase = createAndroidPurchase({
        productId: `app.chordlark.pro.${planId}`,
        transactionDate: Date.parse(purchaseDate),
      });
      expect(createEntitlement([purchase], NOW)).toMatchObject({
        expiresAt: expect.stringContaining(expectedDate),
        isExpiryEstimated: true,
      });
    },
  );

  it('prefers Lifetime to a subscription', () => {
    const purchases = [createAndroidPurchase(), createAndroidPurchase({ productId: LIFETIME_ID })];
    expect(createEntitlement(purchases, NOW)).toMatchObject({
      source: 'lifetime',
      expiresAt: null,
    });
  });

  it.each(['pending', 'unknown'] as const)('ignores purchaseState "%s"', (purchaseState) => {
    expect(createEntitlement([createAndroidPurchase({ purchaseState })], NOW).pro).toBe(false);
  });

  it('ignores an unknown productId', () => {
    expect(createEntitlement([createIosPurchase({ productId: 'other' })], NOW).pro).toBe(false);
  });
});
