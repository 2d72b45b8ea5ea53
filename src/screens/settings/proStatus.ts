import type { Entitlement, EntitlementSource } from '../../types/entitlement';

interface ProStatus {
  title: string;
  description: string;
}

const SOURCE_TITLES: Record<EntitlementSource, string> = {
  trial: 'Pro · Free trial',
  monthly: 'Pro · Monthly',
  annual: 'Pro · Annual',
  lifetime: 'Pro · Lifetime',
  none: 'Free plan',
};

function describeTerm({ source, expiresAt, isExpiryEstimated }: Entitlement, now: Date): string {
  if (source === 'lifetime') return 'Yours to keep. It never expires.';
  if (expiresAt === null || isExpiryEstimated) return 'Your store account shows the renewal date.';
  const expiry = new Date(expiresAt);
  if (expiry < now) return 'Go online soon so that the store can confirm your renewal.';
  const date = expiry.toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
  return source === 'trial' ? `Free until ${date}` : `Current period ends ${date}`;
}

export function getProStatus(
  entitlement: Entitlement | null,
  isPro: boolean,
  now: Date,
): ProStatus {
  if (entitlement && isPro) {
    return {
      title: SOURCE_TITLES[entitlement.source],
      description: describeTerm(entitlement, now),
    };
  }
  const hasUnconfirmedRenewal = entitlement?.pro === true;
  return {
    title: SOURCE_TITLES.none,
    description: hasUnconfirmedRenewal
      ? 'Still subscribed? Go online and tap Restore purchases.'
      : 'Pro adds every chord, feel and drum pattern, plus bass, export and import.',
  };
}
