import { test as baseTest, expect } from '@playwright/test';

import { createFakeEntitlement, FAKE_PURCHASE_STORAGE_KEY } from '../../dev/billing.fake';
import { ENTITLEMENT_STORAGE_KEY } from '../../src/store/entitlementStore';
import { SETTINGS_STORAGE_KEY } from '../../src/store/settingsStore';

/** Fails a flow in which the page throws an uncaught error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

/** Opens the preview after the tour, optionally with a lifetime purchase in the fake store. */
export async function openPreview(page, { isPro = false, settings = {} } = {}) {
  const purchase = createFakeEntitlement(isPro ? 'lifetime' : 'none');
  const initialValues = {
    [SETTINGS_STORAGE_KEY]: { isTourCompleted: true, ...settings },
    [FAKE_PURCHASE_STORAGE_KEY]: purchase,
    [ENTITLEMENT_STORAGE_KEY]: purchase,
  };
  await page.addInitScript((valuesByKey) => {
    for (const [key, value] of Object.entries(valuesByKey)) {
      if (localStorage.getItem(key) === null) localStorage.setItem(key, JSON.stringify(value));
    }
  }, initialValues);
  await page.goto('/');
}

export function getControl(scope, role, name) {
  return scope.getByRole(role, { name, exact: true });
}

export function pressButton(scope, name) {
  return getControl(scope, 'button', name).click();
}

export function openTab(page, name) {
  return getControl(page, 'tab', name).click();
}
