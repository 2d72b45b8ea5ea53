import { expect } from '@playwright/test';

import { getControl, openPreview, openTab, pressButton, test } from './preview';

test('a custom chord that a song uses cannot be deleted', async ({ page }) => {
  await openPreview(page, { isPro: true });
  await openTab(page, 'Chord Factory');

  await test.step('build the chord', async () => {
    await pressButton(page, 'Build');
    for (const noteName of ['D4', 'F4', 'G4', 'A4']) {
      await getControl(page, 'checkbox', noteName).click();
    }
    await getControl(page, 'textbox', 'Name').fill('Shimmer');
    await pressButton(page, 'Save as Custom');
    await expect(getControl(page, 'heading', 'Shimmer')).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step('add it to a new song', async () => {
    await getControl(page, 'switch', 'My Chords').click();
    await pressButton(page, 'Options for Shimmer');
    await pressButton(page, 'Add to Song');
    await pressButton(page, 'New song');
    await expect(page.getByText('Added to New song')).toBeVisible();
  });

  await test.step('open the song that blocks the deletion', async () => {
    await pressButton(page, 'Options for Shimmer');
    await pressButton(page, 'Delete');
    await pressButton(getControl(page, 'dialog', 'This chord is in use'), 'New song');
    await expect(getControl(page, 'button', 'Shimmer, 4 beats, Strum')).toBeVisible();
  });
});
