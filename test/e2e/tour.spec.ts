import { expect } from '@playwright/test';

import { getControl, pressButton, test } from './preview';

async function swipeClip(page, startX, endX) {
  await page.mouse.move(startX, 300);
  await page.mouse.down();
  await page.mouse.move(endX, 300, { steps: 10 });
  await page.mouse.up();
}

test('moves between clips on a swipe', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Next');

  await swipeClip(page, 300, 80);
  await expect(getControl(page, 'heading', 'Arrange a whole song')).toBeVisible();

  await swipeClip(page, 80, 300);
  await expect(getControl(page, 'heading', 'Find a chord by ear')).toBeVisible();
});

test('plays the sound of a clip to its end', async ({ page }) => {
  await page.goto('/');

  await pressButton(page, 'Hear it');

  await expect(getControl(page, 'button', 'Stop')).toBeVisible();
  await expect(getControl(page, 'button', 'Hear it')).toBeVisible({ timeout: 30_000 });
  expect(await page.getByText("Couldn't play sound").count()).toBe(0);
});
