import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { startTrial } from './paywall';
import { getControl, openTab, pressButton, test } from './preview';
import { filterEventsByType, parseMidiTracks } from '../support/parsedMidi';

test('a new user takes the tour, starts the trial at a lock and exports a song', async ({
  page,
}) => {
  await test.step('take the tour', async () => {
    await page.goto('/');
    await pressButton(page, 'Next');
    await pressButton(page, 'Next');
    await pressButton(page, 'Next');
    await pressButton(page, 'Start playing');
  });

  await test.step('play a pad and save it to a song', async () => {
    await pressButton(page, 'Add chord');
    await pressButton(page, 'Use Sunny');
    await pressButton(page, 'C pad');
    await pressButton(page, 'Save to song');
    await pressButton(page, 'New song');
    await pressButton(page, 'Open');
  });

  await test.step('reach the MIDI export lock', async () => {
    await pressButton(page, 'Export');
    await pressButton(page, 'MIDI file, locked');
    await expect(getControl(page, 'heading', 'Unlock MIDI export')).toBeVisible();
  });

  await test.step('start the trial, which completes the export', async () => {
    const downloadPromise = page.waitForEvent('download');
    await startTrial(page);
    const download = await downloadPromise;
    const [, chordTrack] = parseMidiTracks(readFileSync(await download.path()));
    const noteOnEvents = filterEventsByType(chordTrack, 'noteOn');
    expect(noteOnEvents.map((event) => event.noteNumber)).toEqual([60, 64, 67]);
  });

  await test.step('keep the trial after a reload', async () => {
    await page.reload();
    await openTab(page, 'Settings');
    await expect(page.getByText('Pro · Free trial')).toBeVisible();
  });
});
