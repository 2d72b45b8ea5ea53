import type { Entitlement, EntitlementSource } from '../types/entitlement';

const SUBSCRIPTION_SOURCES: readonly EntitlementSource[] = ['trial', 'monthly', 'annual'];

export function isSubscription(entitlement: Entitlement | null): boolean {
  return entitlement !== null && SUBSCRIPTION_SOURCES.includes(entitlement.source);
}
