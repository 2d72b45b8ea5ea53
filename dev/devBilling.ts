import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeBilling } from './billing.fake';
import type { Billing } from '../src/services/billing/billing';

const DEFAULT_DELAY_MS = 400;

/** The fake store, exposed to the debugger console and Playwright as the global `fakeBilling`. */
export function createDevBilling(): Billing {
  const fakeBilling = createFakeBilling(AsyncStorage, { delayMs: DEFAULT_DELAY_MS });
  Object.assign(globalThis, { fakeBilling });
  return fakeBilling;
}
