import { expect, type Page } from '@playwright/test';

import { getControl, openPreview, openTab, pressButton, test } from './preview';

async function applySunnyTemplate(page: Page) {
  await pressButton(page, 'Add chord');
  await pressButton(page, 'Use Sunny');
}

/** Returns a function that counts the audio elements that have started to play. */
async function trackAudioStarts(page: Page) {
  let startCount = 0;
  await page.exposeFunction('reportAudioStart', () => (startCount += 1));
  await page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      return play.call(this).then(Reflect.get(window, 'reportAudioStart'));
    };
  });
  return () => startCount;
}

test('a chord from the Factory becomes a pad that plays', async ({ page }) => {
  // Without sustain, the chord's bar can end before a cold preview has served the samples.
  await openPreview(page, { settings: { isSustainEnabled: true } });
  await openTab(page, 'Chord Factory');
  await pressButton(page, 'Add Cm, close');
  await pressButton(page, 'Add to Jam');
  await openTab(page, 'Jam');
  const getAudioStartCount = await trackAudioStarts(page);

  await getControl(page, 'button', 'Cm pad').hover();
  await page.mouse.down();

  await expect.poll(getAudioStartCount).toBeGreaterThan(0);
});

test('the chords just played become a song', async ({ page }) => {
  await openPreview(page);
  await applySunnyTemplate(page);
  for (const name of ['Am', 'F', 'G']) await pressButton(page, `${name} pad`);

  await pressButton(page, 'Save to song');
  await pressButton(page, 'New song');
  await pressButton(page, 'Open');

  const cards = page.getByRole('button', { name: /^(Am|F|G), / });
  await expect(cards).toContainText(['Am', 'F', 'G']);
});

test('a pad is larger on a tablet than on a phone', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await openPreview(page);
  await applySunnyTemplate(page);
  const getPadArea = () =>
    getControl(page, 'button', 'C pad').evaluate((pad) => pad.clientWidth * pad.clientHeight);
  const phonePadArea = await getPadArea();

  await page.setViewportSize({ width: 820, height: 1180 });

  await expect(page.getByTestId('pad-row')).toHaveCount(4);
  expect(await getPadArea()).toBeGreaterThan(1.5 * phonePadArea);
});
