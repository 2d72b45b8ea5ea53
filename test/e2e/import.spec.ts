import { expect } from '@playwright/test';

import { downloadFile, pickFile } from './files';
import { getControl, openPreview, openTab, pressButton, test } from './preview';
import { buildMelody, buildMidiBytes, buildProgression, buildTrack } from '../support/importFiles';

const C_MAJOR = [60, 64, 67];
const A_MINOR = [57, 60, 64];
const SONG_BYTES = buildMidiBytes([
  buildTrack(buildProgression([C_MAJOR, A_MINOR], 4)),
  buildTrack(buildMelody([72, 76, 79, 76, 81, 76, 72, 69], 1)),
]);

test('imports the chords of a MIDI song and keeps them after a reload', async ({ page }) => {
  await openPreview(page, { isPro: true });
  await openTab(page, 'Song');

  await pickFile(page, 'Import', { name: 'Sketch.mid', bytes: SONG_BYTES });
  await expect(getControl(page, 'radio', 'Find the chords, 2 cards')).toBeChecked();
  await pressButton(page, 'Import song');
  await expect(getControl(page, 'heading', 'Song imported')).toBeVisible();

  await page.reload();
  await openTab(page, 'Song');
  await pressButton(page, 'Options for Sketch');
  await pressButton(page, 'Export');
  const chordSheet = await downloadFile(page, 'Chord sheet');
  expect(chordSheet.bytes.toString()).toContain('| C / / / | Am / / / |');
});
