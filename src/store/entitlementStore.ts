import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasProEntitlement } from '../entitlement/hasProEntitlement';
import type { Services } from '../services/services';
import { type Entitlement, ENTITLEMENT_SOURCES, type PlanId } from '../types/entitlement';
import { parseJson } from '../utils/parseJson';

export const ENTITLEMENT_STORAGE_KEY = 'entitlement';

const entitlementSchema = z.object({
  pro: z.boolean(),
  source: z.enum(ENTITLEMENT_SOURCES),
  expiresAt: z.nullable(z.iso.datetime()),
  checkedAt: z.iso.datetime(),
});

export interface EntitlementState {
  entitlement: Entitlement | null;
  isPro: boolean;
  /** The locked action that opened the Paywall. The Paywall runs it once Pro is active. */
  pendingAction: (() => void) | null;
  setPendingAction: (action: (() => void) | null) => void;
  refreshEntitlement: () => Promise<void>;
  buyPlan: (planId: PlanId) => Promise<void>;
  restorePurchases: () => Promise<void>;
}

export async function loadEntitlementStore({
  billing,
  secureStorage,
}: Pick<Services, 'billing' | 'secureStorage'>): Promise<StoreApi<EntitlementState>> {
  const storedValue = parseJson(await secureStorage.getItem(ENTITLEMENT_STORAGE_KEY));
  const cachedEntitlement = entitlementSchema.safeParse(storedValue).data ?? null;

  const store = createStore<EntitlementState>((set, get) => ({
    entitlement: cachedEntitlement,
    isPro: hasProEntitlement(cachedEntitlement, new Date()),
    pendingAction: null,
    setPendingAction: (pendingAction) => set({ pendingAction }),
    refreshEntitlement: () =>
      billing
        .getEntitlement()
        .then(applyEntitlement, () =>
          set({ isPro: hasProEntitlement(get().entitlement, new Date()) }),
        ),
    buyPlan: (planId) => billing.buy(planId).then(applyEntitlement),
    restorePurchases: () => billing.restore().then(applyEntitlement),
  }));

  async function applyEntitlement(entitlement: Entitlement): Promise<void> {
    store.setState({ entitlement, isPro: entitlement.pro });
    await secureStorage.setItem(ENTITLEMENT_STORAGE_KEY, JSON.stringify(entitlement));
  }

  billing.addEntitlementListener(applyEntitlement);
  return store;
}
