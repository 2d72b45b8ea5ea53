import type { Entitlement } from '../types/entitlement';
import { MS_PER_DAY } from '../utils/time';

const GRACE_PERIOD_MS = 7 * MS_PER_DAY;

/**
 * A cached subscription is trusted until 7 days past `expiresAt`, inclusive, or past `checkedAt`
 * when it has no expiry. A lifetime purchase never expires.
 */
export function hasProEntitlement(cachedEntitlement: Entitlement | null, now: Date): boolean {
  if (!cachedEntitlement?.pro) return false;
  const { source, expiresAt, checkedAt } = cachedEntitlement;
  if (source === 'lifetime') return true;
  return now.getTime() <= Date.parse(expiresAt ?? checkedAt) + GRACE_PERIOD_MS;
}
