import type { Offer } from '../../services/billing/billing';
import { type PlanId, TRIAL_DAY_COUNT } from '../../types/entitlement';

export const PLAN_LABELS: Record<PlanId, { name: string; period: string }> = {
  monthly: { name: 'Monthly', period: 'a month' },
  annual: { name: 'Annual', period: 'a year' },
  lifetime: { name: 'Lifetime', period: 'once' },
};

export const TRIAL_LABEL = `${TRIAL_DAY_COUNT} days free`;

function formatPrice({ planId, displayPrice }: Offer): string {
  return `${displayPrice} ${PLAN_LABELS[planId].period}`;
}

export function describeCost(offer: Offer): string {
  return offer.isTrialEligible ? `${TRIAL_LABEL}, then ${formatPrice(offer)}` : formatPrice(offer);
}

export function getBuyLabel({ planId, isTrialEligible }: Offer): string {
  const label = `Buy ${PLAN_LABELS[planId].name}`;
  return isTrialEligible ? `${label} · first ${TRIAL_LABEL}` : label;
}

export function describeRenewal(offer: Offer, isSubscriber: boolean): string {
  const cost = describeCost(offer);
  if (offer.planId !== 'lifetime') {
    return `${cost}. Renews automatically until you cancel in your store account.`;
  }
  return isSubscriber
    ? `${cost}. Your subscription carries on until you cancel it in your store account.`
    : `${cost}. Pro is yours to keep, with no subscription and nothing to cancel.`;
}
