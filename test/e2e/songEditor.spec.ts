import { expect } from '@playwright/test';

import { downloadFile } from './files';
import { startTrial } from './paywall';
import { getControl, openPreview, openTab, pressButton, test } from './preview';
import { filterEventsByType, parseMidiTracks } from '../support/parsedMidi';

/** Longer than the delay after which a held item can be dragged. */
const DRAG_HOLD_DURATION_MS = 1000;
const DRAG_STEP_COUNT = 20;
/** A sortable grid starts no drag from a press that arrives immediately after it mounts. */
const GRID_MOUNT_DELAY_MS = 1000;

function getPanel(page, sectionLabel) {
  return page.getByTestId(`section-panel-${sectionLabel}`);
}

function getCards(page, sectionLabel) {
  return getPanel(page, sectionLabel).getByRole('button', { name: /, 4 beats, / });
}

async function addSection(page, kind) {
  await pressButton(page, 'Add section');
  await pressButton(page.getByRole('dialog'), `Add ${kind}`);
}

/** Adds C, G, Am, F. */
async function addProgression(page, sectionLabel) {
  await pressButton(getPanel(page, sectionLabel), 'Starters');
  await pressButton(page, 'Add Pop anthem');
}

async function dragItem(page, source, destination) {
  await source.hover();
  await page.waitForTimeout(GRID_MOUNT_DELAY_MS);
  const { x, y, width, height } = await destination.boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(DRAG_HOLD_DURATION_MS);
  await page.mouse.move(x + width / 2, y + height / 2, { steps: DRAG_STEP_COUNT });
  await page.waitForTimeout(DRAG_HOLD_DURATION_MS);
  await page.mouse.up();
}

async function reloadSong(page) {
  await page.reload();
  await openTab(page, 'Song');
  await page.getByText(/^2 sections/).click();
}

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Song');
  await pressButton(page, 'New song');
});

test('writes a song, plays it, finds it unchanged after a reload and exports it', async ({
  page,
}) => {
  await addProgression(page, 'A');
  await pressButton(page, 'Add Pop drums');
  await getControl(page, 'radio', 'Bass: Root, locked').click();
  await startTrial(page);
  await addSection(page, 'Chorus');
  await addProgression(page, 'Chorus');
  await pressButton(page, 'Add Rock drums');
  await getControl(getPanel(page, 'Chorus'), 'radio', 'Bass: Walk').click();

  await pressButton(page, 'Play all sections');
  await expect(getControl(page, 'button', 'Return to start')).not.toContainText('0:00');
  await pressButton(page, 'Stop song');
  const expectedSnapshot = await page.getByTestId('section-pager').ariaSnapshot();

  await reloadSong(page);
  await expect.poll(() => page.getByTestId('section-pager').ariaSnapshot()).toBe(expectedSnapshot);

  await pressButton(page, 'Export');
  const file = await downloadFile(page, 'MIDI file');
  const events = parseMidiTracks(file.bytes).flat();
  const markers = filterEventsByType(events, 'marker').map(({ text }) => text);
  const channels = filterEventsByType(events, 'noteOn').map(({ channel }) => channel + 1);
  expect(file.name).toBe('New song.mid');
  expect(markers).toEqual(['A', 'Chorus']);
  expect([...new Set(channels)]).toEqual([1, 2, 10]);
});

test('reorders cards by drag', async ({ page }) => {
  await addProgression(page, 'A');
  const cards = getCards(page, 'A');

  await dragItem(page, cards.first(), cards.last());

  await expect(cards).toHaveText([/^G/, /^Am/, /^F/, /^C/]);
});

test('reorders sections by drag', async ({ page }) => {
  await addSection(page, 'Chorus');
  await addSection(page, 'Bridge');
  const chips = page.getByRole('radio', { name: /^Section / });

  await dragItem(page, chips.last(), chips.first());

  await expect(chips).toHaveText(['Bridge', 'A', 'Chorus']);
});
