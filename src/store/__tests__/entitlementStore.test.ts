import { createFakeBilling, createFakeEntitlement } from '../../../dev/billing.fake';
import { createFakeKeyValueStorage } from '../../../test/keyValueStorage.fake';
import { MS_PER_DAY, MS_PER_HOUR } from '../../utils/time';
import { ENTITLEMENT_STORAGE_KEY, loadEntitlementStore } from '../entitlementStore';

const MONTHLY_JSON = JSON.stringify({
  pro: true,
  source: 'monthly',
  expiresAt: '2027-04-01T00:00:00.000Z',
  checkedAt: '2027-03-01T00:00:00.000Z',
});

async function createServices({ cachedJson = null, outcome = 'success' } = {}) {
  const secureStorage = createFakeKeyValueStorage();
  if (cachedJson !== null) await secureStorage.setItem(ENTITLEMENT_STORAGE_KEY, cachedJson);
  return { secureStorage, billing: createFakeBilling(createFakeKeyValueStorage(), { outcome }) };
}

async function settleRequest(request: Promise<void>) {
  await jest.advanceTimersByTimeAsync(0);
  await request;
}

async function loadAndRefresh(services) {
  const store = await loadEntitlementStore(services);
  await settleRequest(store.getState().refreshEntitlement());
  return store;
}

async function readCachedSource({ secureStorage }) {
  return JSON.parse(await secureStorage.getItem(ENTITLEMENT_STORAGE_KEY)).source;
}

function delayFreeResponse(billing, delayMs: number) {
  const response = new Promise((resolve) =>
    setTimeout(resolve, delayMs, createFakeEntitlement('none')),
  );
  jest.spyOn(billing, 'getEntitlement').mockReturnValueOnce(response);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-03-10T00:00:00Z') });
});

describe('while the app store is unreachable', () => {
  it.each([
    ['2027-04-08T00:00:00.000Z', true],
    ['2027-04-08T00:00:00.001Z', false],
  ])('at %s, a cache that expired on 1 April gives isPro %s', async (now, expectedIsPro) => {
    jest.setSystemTime(new Date(now));
    const store = await loadAndRefresh(
      await createServices({ cachedJson: MONTHLY_JSON, outcome: 'offline' }),
    );
    expect(store.getState().isPro).toBe(expectedIsPro);
  });

  it('ends Pro when the grace period ends while the app is running', async () => {
    jest.setSystemTime(new Date('2027-04-07T00:00:00Z'));
    const store = await loadAndRefresh(
      await createServices({ cachedJson: MONTHLY_JSON, outcome: 'offline' }),
    );
    await jest.advanceTimersByTimeAsync(MS_PER_DAY + 2 * MS_PER_HOUR);
    expect(store.getState().isPro).toBe(false);
  });

  it.each(['', '{"pro":tr', 'null', '{"pro":true}', MONTHLY_JSON.replace('2027-04-01', 'soon')])(
    'treats the corrupt cache %j as free',
    async (cachedJson) => {
      const store = await loadAndRefresh(await createServices({ cachedJson, outcome: 'offline' }));
      expect(store.getState()).toMatchObject({ entitlement: null, isPro: false });
    },
  );
});

describe('while the app store is reachable', () => {
  it('replaces an unexpired cache with the answer of the app store', async () => {
    const services = await createServices({ cachedJson: MONTHLY_JSON });
    const store = await loadAndRefresh(services);
    expect(store.getState().isPro).toBe(false);
    expect(await readCachedSource(services)).toBe('none');
  });

  it('repairs a corrupt cache', async () => {
    const services = await createServices({ cachedJson: '{"pro":tr' });
    await services.billing.setPurchase('lifetime');
    await loadAndRefresh(services);
    expect(await readCachedSource(services)).toBe('lifetime');
  });

  it('ends Pro when a trial expires while the app is running', async () => {
    const store = await loadEntitlementStore(await createServices());
    await settleRequest(store.getState().buyPlan('annual'));
    await jest.advanceTimersByTimeAsync(7 * MS_PER_DAY + 2 * MS_PER_HOUR);
    expect(store.getState().isPro).toBe(false);
  });

  it('ignores a refresh that responds after a newer refresh', async () => {
    const services = await createServices();
    await services.billing.setPurchase('lifetime');
    delayFreeResponse(services.billing, 5000);
    const store = await loadEntitlementStore(services);
    void store.getState().refreshEntitlement();
    void store.getState().refreshEntitlement();
    await jest.advanceTimersByTimeAsync(5000);
    expect(store.getState().isPro).toBe(true);
  });

  it('ignores a refresh that was requested before a purchase completed', async () => {
    const services = await createServices();
    delayFreeResponse(services.billing, 5000);
    const store = await loadEntitlementStore(services);
    void store.getState().refreshEntitlement();
    await settleRequest(store.getState().buyPlan('lifetime'));
    await jest.advanceTimersByTimeAsync(5000);
    expect(store.getState().isPro).toBe(true);
  });

  it('applies a restored purchase after a refresh that ran during the restore', async () => {
    const services = await createServices();
    Object.assign(services.billing.settings, { restoresLifetime: true, delayMs: 5000 });
    delayFreeResponse(services.billing, 1000);
    const store = await loadEntitlementStore(services);
    void store.getState().restorePurchases();
    void store.getState().refreshEntitlement();
    await jest.advanceTimersByTimeAsync(5000);
    expect(store.getState().isPro).toBe(true);
  });
});

describe('after a secure-storage read error', () => {
  it('retries until the cache is readable', async () => {
    const services = await createServices({ cachedJson: MONTHLY_JSON, outcome: 'offline' });
    const getItem = jest
      .spyOn(services.secureStorage, 'getItem')
      .mockRejectedValue(new Error('keychain locked'));
    const store = await loadAndRefresh(services);
    await jest.advanceTimersByTimeAsync(MS_PER_HOUR);
    getItem.mockRestore();
    await jest.advanceTimersByTimeAsync(30_000);
    expect(store.getState().isPro).toBe(true);
  });

  it('does not overwrite the cache', async () => {
    const services = await createServices({ cachedJson: MONTHLY_JSON, outcome: 'offline' });
    jest
      .spyOn(services.secureStorage, 'getItem')
      .mockRejectedValueOnce(new Error('keychain locked'));
    await loadAndRefresh(services);
    expect(await readCachedSource(services)).toBe('monthly');
  });

  it('does not let the retry replace a newer purchase', async () => {
    const services = await createServices();
    jest
      .spyOn(services.secureStorage, 'getItem')
      .mockRejectedValueOnce(new Error('keychain locked'))
      .mockResolvedValueOnce(MONTHLY_JSON);
    const store = await loadEntitlementStore(services);
    await settleRequest(store.getState().buyPlan('lifetime'));
    await jest.advanceTimersByTimeAsync(1000);
    expect(store.getState().entitlement.source).toBe('lifetime');
  });

  it('loads after one second when the read never settles', async () => {
    const services = await createServices();
    jest.spyOn(services.secureStorage, 'getItem').mockReturnValue(new Promise(jest.fn()));
    const onLoad = jest.fn();
    void loadEntitlementStore(services).then(onLoad);
    await jest.advanceTimersByTimeAsync(1000);
    expect(onLoad).toHaveBeenCalled();
  });
});

describe('after a secure-storage write error', () => {
  async function buyWithWriteError() {
    const services = await createServices();
    jest.spyOn(services.secureStorage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
    const store = await loadEntitlementStore(services);
    await settleRequest(store.getState().buyPlan('lifetime'));
    return { services, store };
  }

  it('still unlocks Pro', async () => {
    const { store } = await buyWithWriteError();
    expect(store.getState().isPro).toBe(true);
  });

  it('retries the write', async () => {
    const { services } = await buyWithWriteError();
    await jest.advanceTimersByTimeAsync(1000);
    expect(await readCachedSource(services)).toBe('lifetime');
  });
});
