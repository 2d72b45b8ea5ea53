import { expect } from '@playwright/test';

import { getControl, openPreview, openTab, pressButton, test } from './preview';

async function openMidiConnections(page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'MIDI Connections');
}

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await openMidiConnections(page);
});

test('sends a test note on the channel chosen before a restart', async ({ page }) => {
  await page.evaluate(() => midiControls.connectUsb());
  await pressButton(page, 'Channel 1 for Computer');
  await getControl(page, 'radio', 'Channel 9').click();

  await page.reload();
  await openMidiConnections(page);
  await page.evaluate(() => midiControls.connectUsb());
  await pressButton(page, 'Send a test note to Computer');

  const [firstMessage] = await page.evaluate(() => midiControls.getSentMessages());
  expect(firstMessage).toMatchObject({ type: 'noteOn', channel: 9, note: 60 });
});

test('pairs a Bluetooth instrument once the permission is granted', async ({ page }) => {
  await page.evaluate(() => midiControls.setBluetoothAccess('permissionDenied'));
  await pressButton(page, 'Find a Bluetooth device');
  await expect(getControl(page, 'button', 'Open Settings')).toBeVisible();

  await page.evaluate(() => midiControls.setBluetoothAccess('ready'));
  await pressButton(page, 'Try again');
  await pressButton(page, 'Stage Piano');
  await pressButton(page, 'Done');

  await expect(getControl(page, 'switch', 'Stage Piano')).toBeChecked();
});
