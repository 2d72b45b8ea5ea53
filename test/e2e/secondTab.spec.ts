import { expect } from '@playwright/test';

import { getControl, openPreview, test } from './preview';

test('a second tab opens the database once the first tab closes', async ({ page, context }) => {
  await openPreview(page);
  await expect(getControl(page, 'heading', 'Jam')).toBeVisible();
  const secondPage = await context.newPage();
  await openPreview(secondPage);
  await expect(secondPage.getByText('The preview is open in another tab.')).toBeVisible();

  await page.close();

  await expect(getControl(secondPage, 'heading', 'Jam')).toBeVisible();
});
