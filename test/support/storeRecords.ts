import type {
  ProductAndroid,
  ProductIOS,
  ProductSubscriptionAndroid,
  ProductSubscriptionIOS,
  PurchaseAndroid,
  PurchaseIOS,
  SubscriptionOffer,
} from 'expo-iap';

const MONTHLY_ID = 'app.chordlark.pro.monthly';
export const ANNUAL_ID = 'app.chordlark.pro.annual';
export const LIFETIME_ID = 'app.chordlark.pro.lifetime';

const PRODUCT_FIELDS = { title: 'Pro', description: 'Chordlark Pro', currency: 'EUR' };
const ANDROID_FIELDS = {
  ...PRODUCT_FIELDS,
  platform: 'android',
  nameAndroid: 'Pro',
  productStatusAndroid: 'ok',
} as const;
const IOS_FIELDS = {
  ...PRODUCT_FIELDS,
  platform: 'ios',
  displayNameIOS: 'Pro',
  isFamilyShareableIOS: false,
  jsonRepresentationIOS: '{}',
} as const;
const IOS_SUBSCRIPTION_FIELDS = {
  ...IOS_FIELDS,
  type: 'subs',
  typeIOS: 'auto-renewable-subscription',
  introductoryPricePaymentModeIOS: 'empty',
  subscriptionGroupIdIOS: 'pro-group',
} as const;
const TRIAL_OFFER: SubscriptionOffer = {
  id: 'trial',
  type: 'introductory',
  paymentMode: 'free-trial',
  displayPrice: 'Free',
  price: 0,
};
const BASE_PLAN_OFFER: SubscriptionOffer = {
  id: 'base',
  type: 'introductory',
  paymentMode: 'pay-as-you-go',
  displayPrice: '29,99 €',
  price: 29.99,
  offerTokenAndroid: 'base-token',
};

export const IOS_PRODUCTS: (ProductIOS | ProductSubscriptionIOS)[] = [
  {
    ...IOS_FIELDS,
    id: LIFETIME_ID,
    displayPrice: '69,99 €',
    type: 'in-app',
    typeIOS: 'non-consumable',
  },
  {
    ...IOS_SUBSCRIPTION_FIELDS,
    id: ANNUAL_ID,
    displayPrice: '29,99 €',
    subscriptionOffers: [TRIAL_OFFER],
  },
  { ...IOS_SUBSCRIPTION_FIELDS, id: MONTHLY_ID, displayPrice: '4,99 €' },
];

export const ANDROID_PRODUCTS: (ProductAndroid | ProductSubscriptionAndroid)[] = [
  { ...ANDROID_FIELDS, id: LIFETIME_ID, displayPrice: '69,99 €', type: 'in-app' },
  {
    ...ANDROID_FIELDS,
    id: ANNUAL_ID,
    displayPrice: '29,99 €',
    type: 'subs',
    subscriptionOffers: [
      BASE_PLAN_OFFER,
      { ...TRIAL_OFFER, type: 'promotional', offerTokenAndroid: 'trial-token' },
    ],
  },
  {
    ...ANDROID_FIELDS,
    id: MONTHLY_ID,
    displayPrice: '4,99 €',
    type: 'subs',
    subscriptionOffers: [],
  },
];

export function createUnfetchedAndroidProduct(id: string): ProductAndroid {
  return {
    ...ANDROID_FIELDS,
    id,
    displayPrice: '',
    type: 'in-app',
    productStatusAndroid: 'unknown',
  };
}

const PURCHASE_FIELDS = {
  id: '1001',
  transactionId: '1001',
  productId: MONTHLY_ID,
  purchaseState: 'purchased',
  isAutoRenewing: true,
  quantity: 1,
  transactionDate: Date.parse('2027-03-01T00:00:00Z'),
} as const;

export function createIosPurchase(overrides: Partial<PurchaseIOS> = {}): PurchaseIOS {
  return {
    ...PURCHASE_FIELDS,
    store: 'apple',
    expirationDateIOS: Date.parse('2027-04-01T00:00:00Z'),
    ...overrides,
  };
}

export function createAndroidPurchase(overrides: Partial<PurchaseAndroid> = {}): PurchaseAndroid {
  return {
    ...PURCHASE_FIELDS,
    store: 'google',
    purchaseToken: 'purchase-token',
    isAcknowledgedAndroid: true,
    ...overrides,
  };
}
