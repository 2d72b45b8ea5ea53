import { BillingError, type BillingErrorCode } from './billing';
import type { ToastContent } from '../toast';

export type BillingMessage = Omit<ToastContent, 'action'>;

export const STORE_UNAVAILABLE_MESSAGE: BillingMessage = {
  kind: 'error',
  title: 'Store unavailable, try again',
};

export const RESTORED_MESSAGE: BillingMessage = { kind: 'success', title: 'Purchase restored' };

export const NOTHING_TO_RESTORE_MESSAGE: BillingMessage = {
  kind: 'info',
  title: 'Nothing to restore',
  detail: 'This store account has no active Pro purchase.',
};

const FAILURE_MESSAGES: Record<BillingErrorCode, BillingMessage | null> = {
  offline: STORE_UNAVAILABLE_MESSAGE,
  cancelled: null,
  refused: {
    kind: 'error',
    title: 'The store refused this purchase',
    detail: 'Check the payment method in your store account.',
  },
  pending: {
    kind: 'info',
    title: 'Waiting for approval',
    detail: 'Pro unlocks as soon as the store confirms your payment.',
  },
};

/** Returns null when the user cancelled. */
export function describeBillingFailure(error: unknown): BillingMessage | null {
  return FAILURE_MESSAGES[error instanceof BillingError ? error.code : 'offline'];
}
