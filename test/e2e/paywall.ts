import { expect } from '@playwright/test';

import { getControl } from './preview';

/** Starts the Annual plan's trial on the open Paywall and waits until the Paywall closes. */
export async function startTrial(page) {
  await page.getByRole('button', { name: /^Buy Annual/ }).click();
  await expect(getControl(page, 'heading', 'Chordlark Pro')).toBeHidden();
}
