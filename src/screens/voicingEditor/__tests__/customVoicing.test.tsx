import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { enterText, pressButton } from '../../../../test/support/app';
import { pressHardwareBack } from '../../../../test/support/interactions';
import { buildSongWithCards } from '../../../../test/support/songBuilders';
import {
  listActiveKeyNames,
  launchCustomVoicingEditor,
  readCustomVoicings,
} from '../../../../test/support/voicingEditor';
import { createCustomVoicing } from '../../../music/customVoicings';

const VOICING = createCustomVoicing([72, 76, 79], 'Dawn', new Date(0));
const INVERTED_NOTES = [76, 79, 84];
const USAGE_RECORDS = {
  songs: [buildSongWithCards([{ voicingId: VOICING.id }], { name: 'Morning song' })],
  padVoicingIds: ['c-major-close', VOICING.id],
};

async function launchAndInvert(options = {}) {
  const services = await launchCustomVoicingEditor(VOICING, options);
  await pressButton('Invert up');
  return services;
}

function queryFactoryHeading() {
  return screen.queryByRole('heading', { name: 'Chord Factory' });
}

describe('an unused custom voicing', () => {
  it('is updated without confirmation', async () => {
    const services = await launchAndInvert();

    await pressButton('Save changes');

    expect(await readCustomVoicings(services)).toEqual([{ ...VOICING, notes: INVERTED_NOTES }]);
  });

  it('is unchanged by Save as copy', async () => {
    const services = await launchAndInvert();

    await pressButton('Save as copy');

    expect(await readCustomVoicings(services)).toMatchObject([
      VOICING,
      { name: 'Dawn copy', notes: INVERTED_NOTES },
    ]);
  });

  it('is unchanged by a later update of its copy', async () => {
    const services = await launchAndInvert();
    await pressButton('Save as copy');
    await pressButton('Octave +');

    await pressButton('Save changes');

    expect(await readCustomVoicings(services)).toMatchObject([VOICING, { notes: [88, 91, 96] }]);
  });

  it('needs Pro to become a non-triad', async () => {
    await launchCustomVoicingEditor(VOICING);

    await pressButton('Add note');

    expect(screen.getByRole('button', { name: 'Save changes, locked' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save as copy, locked' })).toBeOnTheScreen();
  });
});

describe('a custom voicing in use', () => {
  async function requestUpdate() {
    const services = await launchAndInvert(USAGE_RECORDS);
    await pressButton('Save changes');
    return services;
  }

  it('lists its songs and pads before an update', async () => {
    await requestUpdate();

    expect(screen.getByText('Morning song')).toBeOnTheScreen();
    expect(screen.getByText('Pad 2')).toBeOnTheScreen();
  });

  it('counts the songs after the first 50', async () => {
    const songs = Array.from({ length: 52 }, () => buildSongWithCards([{ voicingId: VOICING.id }]));
    await launchAndInvert({ songs });

    await pressButton('Save changes');

    expect(screen.getByText('2 more songs')).toBeOnTheScreen();
  });

  it.each([
    ['updated', 'Change everywhere', [{ id: VOICING.id, notes: INVERTED_NOTES }]],
    ['copied', 'Save as copy', [VOICING, { notes: INVERTED_NOTES }]],
    ['unchanged', 'Cancel', [VOICING]],
  ])('is %s after %s', async (_, buttonName, expectedVoicings) => {
    const services = await requestUpdate();

    await pressButton(buttonName);

    expect(await readCustomVoicings(services)).toMatchObject(expectedVoicings);
  });

  it('is renamed without confirmation', async () => {
    const services = await launchCustomVoicingEditor(VOICING, USAGE_RECORDS);
    await enterText('Name', 'Dusk');

    await pressButton('Save changes');

    expect(await readCustomVoicings(services)).toEqual([{ ...VOICING, name: 'Dusk' }]);
  });
});

describe('Back', () => {
  it('leaves without confirmation when nothing changed', async () => {
    await launchCustomVoicingEditor(VOICING);

    await pressButton('Back');

    expect(queryFactoryHeading()).toBeOnTheScreen();
  });

  it('leaves without confirmation after a save', async () => {
    await launchAndInvert();
    await pressButton('Save changes');

    await pressButton('Back');

    expect(queryFactoryHeading()).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    it('asks for confirmation after the hardware back button', async () => {
      await launchAndInvert();

      await pressHardwareBack();

      expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
    });
  }

  it('keeps the draft after Keep editing', async () => {
    await launchAndInvert();
    await pressButton('Back');

    await pressButton('Keep editing');

    expect(listActiveKeyNames()).toEqual(['E5', 'G5', 'C6']);
  });

  it('leaves without saving after Discard', async () => {
    const services = await launchAndInvert();
    await pressButton('Back');

    await pressButton('Discard');

    expect(queryFactoryHeading()).toBeOnTheScreen();
    expect(await readCustomVoicings(services)).toEqual([VOICING]);
  });
});
