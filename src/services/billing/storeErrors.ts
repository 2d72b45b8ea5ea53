import { ErrorCode } from 'expo-iap';

import { BillingError, type BillingErrorCode } from './billing';

const BILLING_CODES_BY_STORE_CODE = new Map<unknown, BillingErrorCode>([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.DeferredPayment, 'pending'],
  [ErrorCode.Pending, 'pending'],
  [ErrorCode.ConnectionClosed, 'offline'],
  [ErrorCode.InitConnection, 'offline'],
  [ErrorCode.NetworkError, 'offline'],
  [ErrorCode.NotPrepared, 'offline'],
  [ErrorCode.QueryProduct, 'offline'],
  [ErrorCode.ServiceDisconnected, 'offline'],
  [ErrorCode.ServiceError, 'offline'],
  [ErrorCode.ServiceTimeout, 'offline'],
]);

function getStoreCode(error: unknown): unknown {
  return error instanceof Error && 'code' in error ? error.code : undefined;
}

export function isAlreadyOwnedError(error: unknown): boolean {
  return getStoreCode(error) === ErrorCode.AlreadyOwned;
}

/** Rejects with a `BillingError`, whose code is `defaultCode` for an unlisted store error. */
export async function convertStoreErrors<Result>(
  request: Promise<Result>,
  defaultCode: BillingErrorCode,
): Promise<Result> {
  try {
    return await request;
  } catch (error) {
    if (error instanceof BillingError) throw error;
    const code = BILLING_CODES_BY_STORE_CODE.get(getStoreCode(error)) ?? defaultCode;
    throw new BillingError(code, String(error));
  }
}
