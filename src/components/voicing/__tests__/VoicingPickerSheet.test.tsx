import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { enterText, pressButton, pressControl, runAndSettle } from '../../../../test/support/app';
import { listVoicingNames } from '../../../../test/support/chordFactory';
import { buildSongWithChords } from '../../../../test/support/chordSymbols';
import { readStoredSong } from '../../../../test/support/dataStores';
import { buyPlan } from '../../../../test/support/paywall';
import { launchEditor } from '../../../../test/support/songEditor';

const SONG = buildSongWithChords('C G Am');

async function launchPicker() {
  const services = await launchEditor(SONG);
  await pressButton('Add chord to A');
  return services;
}

async function readAddedVoicingIds({ sqlite }) {
  const { sections } = await readStoredSong(sqlite, SONG.id);
  return sections[0].cards.slice(SONG.sections[0].cards.length).map((card) => card.voicingId);
}

describe('VoicingPickerSheet', () => {
  it('lists the unlocked voicings first', async () => {
    await launchPicker();

    expect(listVoicingNames().slice(0, 4)).toEqual(['C', 'Cm', 'C♯', 'C♯m']);
  });

  it('lists only the voicings in the key of the song', async () => {
    await launchPicker();
    await pressControl('switch', 'Free');
    await pressControl('switch', 'Fits this song');

    expect(listVoicingNames()).toEqual(['C', 'Dm', 'Em', 'F', 'G', 'Am']);
  });

  it('plays a suggestion without adding it', async () => {
    const services = await launchPicker();
    await pressButton('Try F');

    expect(services.audio.getPlayingPlayers()).toHaveLength(1);
    expect(await readAddedVoicingIds(services)).toEqual([]);
  });

  it('adds a suggestion from the button that a tap reveals', async () => {
    const services = await launchPicker();
    await pressButton('Try F');
    await pressButton('Add F');

    expect(await readAddedVoicingIds(services)).toEqual(['f-major-close']);
  });

  it('selects a rest', async () => {
    const services = await launchPicker();
    await pressButton('Rest');

    expect(await readAddedVoicingIds(services)).toEqual([null]);
  });

  it('keeps the query when the Paywall is closed', async () => {
    await launchPicker();
    await enterText('Search chords', 'Fmaj7');
    await pressButton('Add Fmaj7, open, locked');
    await pressButton('Close');

    expect(screen.getByLabelText('Search chords')).toHaveDisplayValue('Fmaj7');
  });

  it('selects a locked voicing after a purchase', async () => {
    const services = await launchPicker();
    await enterText('Search chords', 'Fmaj7');
    await pressButton('Add Fmaj7, open, locked');
    await buyPlan();

    expect(await readAddedVoicingIds(services)).toEqual(['f-major7-open']);
  });

  it('hides the chips and suggestions while the keyboard is open', async () => {
    await launchPicker();
    const endCoordinates = { screenX: 0, screenY: 544, width: 390, height: 300 };
    await runAndSettle(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));

    expect(screen.queryByRole('switch', { name: 'Root C' })).toBeNull();
    expect(screen.queryByRole('button', { name: 'Try F' })).toBeNull();
  });
});
