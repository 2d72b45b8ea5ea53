import { expect } from '@playwright/test';

import { getControl, openTab, pressButton, test } from './preview';

const MAX_TAP_COUNT = 12;

/** Counts the events that the page receives, so that no step of the flow can go uncounted. */
async function countInputEvents(page) {
  const eventCounts = { pointerdown: 0, keydown: 0, input: 0 };
  await page.exposeFunction('recordInputEvent', (eventType) => (eventCounts[eventType] += 1));
  await page.evaluate((eventTypes) => {
    for (const eventType of eventTypes) {
      document.addEventListener(eventType, () => globalThis.recordInputEvent(eventType), true);
    }
  }, Object.keys(eventCounts));
  return eventCounts;
}

async function fillSection(page, { label, templateName, drumPresetName }) {
  const sectionPanel = page.getByTestId(`section-panel-${label}`);
  await pressButton(sectionPanel, 'Starters');
  await pressButton(page, `Add ${templateName}`);
  await pressButton(sectionPanel, `Add ${drumPresetName} drums`);
  await expect(getControl(sectionPanel, 'button', `Drums: ${drumPresetName}`)).toBeVisible();
}

test('a free user plays a two-section song with drums within 12 taps of the tour', async ({
  page,
}) => {
  await page.goto('/');
  await pressButton(page, 'Skip');
  const eventCounts = await countInputEvents(page);

  await openTab(page, 'Song');
  await pressButton(page, 'New song');
  await fillSection(page, { label: 'A', templateName: 'Bittersweet', drumPresetName: 'Pop' });
  await pressButton(page, 'Add section');
  await pressButton(page, 'Add Chorus');
  await fillSection(page, { label: 'Chorus', templateName: 'Big chorus', drumPresetName: 'Rock' });
  await pressButton(page, 'Play all sections');

  await expect(getControl(page, 'button', 'Stop song')).toBeVisible();
  await expect(page.getByText('C major · 0:16')).toBeVisible();
  await expect(page.getByText(/^0:0[1-7]$/)).toBeVisible();
  expect(eventCounts).toMatchObject({ keydown: 0, input: 0 });
  expect(eventCounts.pointerdown).toBeGreaterThan(0);
  expect(eventCounts.pointerdown).toBeLessThanOrEqual(MAX_TAP_COUNT);
});
