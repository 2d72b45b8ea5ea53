import type { EntitlementSource } from '../types/entitlement';

export function isSubscription(source: EntitlementSource): boolean {
  return source === 'trial' || source === 'monthly' || source === 'annual';
}
