import { expect, type Page } from '@playwright/test';

import { getControl, openPreview, openTab, pressButton, test } from './preview';

async function applySunnyTemplate(page: Page) {
  await pressButton(page, 'Add chord');
  await pressButton(page, 'Use Sunny');
}

/** Returns a getter for the furthest position, in seconds, that a sound started later reaches. */
async function trackAudioPosition(page: Page) {
  let maxPositionSeconds = 0;
  await page.exposeFunction('reportAudioPosition', (positionSeconds: number) => {
    maxPositionSeconds = Math.max(maxPositionSeconds, positionSeconds);
  });
  await page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      this.addEventListener('timeupdate', () =>
        Reflect.get(window, 'reportAudioPosition')(this.currentTime),
      );
      return play.call(this);
    };
  });
  return () => maxPositionSeconds;
}

test('a chord from the Factory becomes a pad that plays', async ({ page }) => {
  await openPreview(page, { settings: { jamTempo: 60 } });
  await openTab(page, 'Chord Factory');
  await pressButton(page, 'Add Cm, close');
  await pressButton(page, 'Add to Jam');
  await openTab(page, 'Jam');
  const getPositionSeconds = await trackAudioPosition(page);

  await pressButton(page, 'Cm pad');

  await expect.poll(getPositionSeconds).toBeGreaterThan(1);
});

test('the pad press history becomes a song', async ({ page }) => {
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
