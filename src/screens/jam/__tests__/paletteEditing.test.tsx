import { screen } from '@testing-library/react-native';

import { launchApp, pressButton, pressControl, restartApp } from '../../../../test/support/app';
import { listPadLabels, longPressPad } from '../../../../test/support/pads';
import { queryPaywall } from '../../../../test/support/paywall';

const padVoicingIds = ['c-major-close', 'g-major-close'];
const SUNNY_PAD_LABELS = ['C', 'G', 'Am', 'F', 'Dm', 'Em'].map((name) => `${name} pad`);

describe('an empty palette', () => {
  async function openTemplates() {
    const services = await launchApp();
    await pressButton('Add chord');
    return services;
  }

  it('is filled from a template, and keeps those pads after a restart', async () => {
    const services = await openTemplates();
    await pressButton('Use Sunny');
    await restartApp(services);
    expect(listPadLabels()).toEqual(SUNNY_PAD_LABELS);
  });

  it('stops a template preview when the sheet closes', async () => {
    const { audio } = await openTemplates();
    await pressButton('Play Sunny');
    expect(audio.getPlayingPlayers()).toHaveLength(1);
    await pressButton('Close');
    expect(audio.getPlayingPlayers()).toHaveLength(0);
  });

  it('opens the Paywall for a Pro template', async () => {
    await openTemplates();
    await pressButton('Use Dreamy, locked');
    expect(queryPaywall()).toBeOnTheScreen();
  });

  it('gets one pad from the voicing picker', async () => {
    await openTemplates();
    await pressButton('Pick my own chords');
    await pressButton('Add Cm, close');
    expect(listPadLabels()).toEqual(['Cm pad']);
  });

  it('keeps the sheet open and reports a failed write', async () => {
    const { sqlite } = await openTemplates();
    sqlite.isDiskFull = true;
    await pressButton('Use Sunny');
    expect(screen.getByText("Couldn't add the chords")).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Starters' })).toBeOnTheScreen();
  });
});

describe('a palette of C and G', () => {
  beforeEach(() => launchApp({ padVoicingIds }));

  it('shows its key', () => {
    expect(screen.getByText('Key of C major')).toBeOnTheScreen();
  });

  it('adds a suggested chord', async () => {
    await pressButton('Add chord');
    await pressButton('Try Am');
    await pressButton('Add Am');
    expect(listPadLabels()).toEqual(['C pad', 'G pad', 'Am pad']);
  });

  it('filters the picker to the chords that fit', async () => {
    await pressButton('Add chord');
    expect(screen.getByRole('button', { name: 'Add Cm, close' })).toBeOnTheScreen();
    await pressControl('switch', /^Fits my pads/);
    expect(screen.queryByRole('button', { name: 'Add Cm, close' })).toBeNull();
  });

  it('replaces the chord of a pad', async () => {
    await longPressPad(0);
    await pressButton('Replace from Factory');
    await pressButton('Add Cm, close');
    await pressButton('Close');
    expect(listPadLabels()).toEqual(['Cm pad', 'G pad']);
  });

  it('keeps a chosen colour when the chord is replaced', async () => {
    await longPressPad(0);
    await pressControl('radio', 'Pink');
    await pressButton('Replace from Factory');
    await pressButton('Add Cm, close');
    expect(screen.getByRole('radio', { name: 'Pink' })).toBeChecked();
  });

  it('removes a pad', async () => {
    await longPressPad(0);
    await pressButton('Remove');
    expect(listPadLabels()).toEqual(['G pad']);
  });

  it('restores a removed pad on Undo', async () => {
    await longPressPad(0);
    await pressButton('Remove');
    await pressButton('Undo');
    expect(listPadLabels()).toEqual(['C pad', 'G pad']);
  });

  it('restores a removed pad to a free slot when its own slot is occupied', async () => {
    await longPressPad(0);
    await pressButton('Remove');
    await pressButton('Add chord');
    await pressButton('Add Cm, close');

    await pressButton('Undo');

    expect(listPadLabels()).toEqual(['Cm pad', 'G pad', 'C pad']);
  });

  it('swaps two pads through the header menu', async () => {
    await pressButton('Jam menu');
    await pressButton('Pad 1, C');
    await pressButton('Pad 2, G');
    await pressButton('Close');
    expect(listPadLabels()).toEqual(['G pad', 'C pad']);
  });

  it('is replaced by a template after confirmation', async () => {
    await pressButton('Jam menu');
    await pressButton('Starters');
    await pressButton('Use Sunny');
    await pressButton('Replace');
    expect(listPadLabels()).toEqual(SUNNY_PAD_LABELS);
  });

  it('is kept when the replacement is cancelled', async () => {
    await pressButton('Jam menu');
    await pressButton('Starters');
    await pressButton('Use Sunny');
    await pressButton('Cancel');
    await pressButton('Close');
    expect(listPadLabels()).toEqual(['C pad', 'G pad']);
  });

  it('returns to the single Add chord pad when all pads are removed', async () => {
    await pressButton('Jam menu');
    await pressButton('Remove all pads');
    await pressButton('Remove');
    expect(screen.getAllByRole('button', { name: /^Add chord/ })).toHaveLength(1);
  });
});

it('shows slots 9-16 on a second page in a narrow window', async () => {
  await launchApp({ padVoicingIds: [...Array(8).fill('c-major-close'), 'a-minor-close'] });
  await pressControl('radio', 'Pads 9–16');
  expect(listPadLabels()).toEqual(['Am pad']);
});
