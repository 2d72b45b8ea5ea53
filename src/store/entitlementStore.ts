import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasProEntitlement } from '../entitlement/hasProEntitlement';
import { isSubscription } from '../entitlement/isSubscription';
import type { Services } from '../services/services';
import { type Entitlement, ENTITLEMENT_SOURCES, type PlanId } from '../types/entitlement';
import { parseJson } from '../utils/parseJson';
import { MS_PER_HOUR } from '../utils/time';

export const ENTITLEMENT_STORAGE_KEY = 'entitlement';

const LAUNCH_READ_TIMEOUT_MS = 1000;
const INITIAL_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 30_000;
const SUBSCRIPTION_REFRESH_INTERVAL_MS = MS_PER_HOUR;

const entitlementSchema = z.object({
  pro: z.boolean(),
  source: z.enum(ENTITLEMENT_SOURCES),
  expiresAt: z.nullable(z.iso.datetime()),
  isExpiryEstimated: z.optional(z.boolean()),
  checkedAt: z.iso.datetime(),
});

export interface EntitlementState {
  /** Null until the cache or the app store has supplied one. */
  entitlement: Entitlement | null;
  isPro: boolean;
  /** The locked action that opened the Paywall. The Paywall runs it once Pro is active. */
  pendingAction: (() => void) | null;
  setPendingAction: (action: (() => void) | null) => void;
  /** Never rejects: after a failure, the last entitlement applies until its grace period ends. */
  refreshEntitlement: () => Promise<void>;
  buyPlan: (planId: PlanId) => Promise<void>;
  restorePurchases: () => Promise<void>;
}

/** Resolves after the first attempt. After a failure, retries with exponential backoff. */
async function runWithRetries(
  operation: () => Promise<void>,
  delayMs = INITIAL_RETRY_DELAY_MS,
): Promise<void> {
  try {
    await operation();
  } catch {
    const nextDelayMs = Math.min(2 * delayMs, MAX_RETRY_DELAY_MS);
    setTimeout(() => runWithRetries(operation, nextDelayMs), delayMs);
  }
}

/** Never rejects, and waits at most `LAUNCH_READ_TIMEOUT_MS` for the cache. */
export async function loadEntitlementStore({
  billing,
  secureStorage,
}: Pick<Services, 'billing' | 'secureStorage'>): Promise<StoreApi<EntitlementState>> {
  let nextSequenceNumber = 0;
  let appliedSequenceNumber = 0;
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;

  const store = createStore<EntitlementState>((set) => ({
    entitlement: null,
    isPro: false,
    pendingAction: null,
    setPendingAction: (pendingAction) => set({ pendingAction }),
    refreshEntitlement,
    buyPlan: (planId) => billing.buy(planId).then(applyPurchase),
    restorePurchases,
  }));

  function setEntitlement(entitlement: Entitlement | null, isPro: boolean): void {
    store.setState({ entitlement, isPro });
    clearTimeout(refreshTimer);
    if (isSubscription(entitlement)) {
      refreshTimer = setTimeout(refreshEntitlement, SUBSCRIPTION_REFRESH_INTERVAL_MS);
    }
  }

  function applyCachedEntitlement(entitlement: Entitlement | null): void {
    setEntitlement(entitlement, hasProEntitlement(entitlement, new Date()));
  }

  /** The only path that writes the cache, so a read error or an outage cannot overwrite it. */
  function applyConfirmedEntitlement(entitlement: Entitlement, sequenceNumber: number): void {
    if (sequenceNumber < appliedSequenceNumber) return;
    appliedSequenceNumber = sequenceNumber;
    setEntitlement(entitlement, entitlement.pro);
    void runWithRetries(writeCache);
  }

  /** A purchase is numbered when it completes, so it supersedes every query in progress. */
  function applyPurchase(entitlement: Entitlement): void {
    applyConfirmedEntitlement(entitlement, nextSequenceNumber++);
  }

  /** A query is numbered when it starts, so a slow response cannot replace a newer one. */
  async function refreshEntitlement(): Promise<void> {
    const sequenceNumber = nextSequenceNumber++;
    try {
      applyConfirmedEntitlement(await billing.getEntitlement(), sequenceNumber);
    } catch {
      applyCachedEntitlement(store.getState().entitlement);
    }
  }

  /** A restored purchase supersedes the refresh that closing the store's sign-in prompt starts. */
  async function restorePurchases(): Promise<void> {
    const sequenceNumber = nextSequenceNumber++;
    const entitlement = await billing.restore();
    if (entitlement.pro) applyPurchase(entitlement);
    else applyConfirmedEntitlement(entitlement, sequenceNumber);
  }

  async function readCache(): Promise<void> {
    const storedValue = parseJson(await secureStorage.getItem(ENTITLEMENT_STORAGE_KEY));
    const hasConfirmedEntitlement = store.getState().entitlement !== null;
    if (hasConfirmedEntitlement) return;
    applyCachedEntitlement(entitlementSchema.safeParse(storedValue).data ?? null);
  }

  function writeCache(): Promise<void> {
    const { entitlement } = store.getState();
    return secureStorage.setItem(ENTITLEMENT_STORAGE_KEY, JSON.stringify(entitlement));
  }

  billing.addEntitlementListener(applyPurchase);
  await Promise.race([
    runWithRetries(readCache),
    new Promise((resolve) => setTimeout(resolve, LAUNCH_READ_TIMEOUT_MS)),
  ]);
  return store;
}
