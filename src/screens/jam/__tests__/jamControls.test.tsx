import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  enterText,
  launchApp,
  pressButton,
  pressControl,
  restartApp,
} from '../../../../test/support/app';
import { PAD_HEIGHT, tapPad } from '../../../../test/support/pads';
import { buildSong } from '../../../../test/support/songBuilders';
import { readLatestSong } from '../../../../test/support/songList';
import type { Song } from '../../../types/song';

describe('the sound settings', () => {
  it('survive a restart', async () => {
    const services = await launchApp();
    await pressButton('Strum, Up');
    await pressControl('radio', 'Block');
    await pressButton('Close');
    await pressButton('Tempo, 120 BPM');
    await pressButton('Increase tempo');
    await pressButton('Done');
    await pressButton('Instrument, Piano');
    await pressControl('radio', 'Guitar');
    await pressButton('Close');
    await pressControl('switch', 'Hold');

    await restartApp(services);

    expect(screen.getByRole('button', { name: 'Strum, Block' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Tempo, 121 BPM' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Instrument, Guitar' })).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Hold' })).toBeChecked();
  });
});

describe('a typed tempo', () => {
  async function submitTempo(text: string) {
    await launchApp();
    await pressButton('Tempo, 120 BPM');
    await enterText('Beats per minute', text);
    await pressButton('Done');
  }

  it('applies on Done', async () => {
    await submitTempo('96');
    expect(screen.getByRole('button', { name: 'Tempo, 96 BPM' })).toBeOnTheScreen();
  });

  it('is refused outside 40-240', async () => {
    await submitTempo('400');
    expect(screen.getByText('Enter a whole number from 40 to 240')).toBeOnTheScreen();
  });
});

describe('saving the pad press history', () => {
  /** Plays C at full velocity and, about two beats later, G at the lowest. */
  async function playTwoChords(songs: Song[] = []) {
    const services = await launchApp({
      songs,
      padVoicingIds: ['c-major-close', 'g-major-close'],
      settings: { jamTempo: 60 },
    });
    await tapPad(0, 0);
    await advanceTime(1800);
    await tapPad(1, PAD_HEIGHT);
    await pressButton('Save to song');
    return services;
  }

  it('creates a song with the played tempo, lengths and velocities', async () => {
    const services = await playTwoChords();
    await pressButton('New song');
    const cards = [
      { voicingId: 'c-major-close', beats: 2, velocity: 127 },
      { voicingId: 'g-major-close', beats: 2, velocity: 40 },
    ];
    const { song } = await readLatestSong(services);
    expect(song).toMatchObject({ tempo: 60, sections: [{ cards }] });
  });

  it('appends a section to an existing song', async () => {
    const services = await playTwoChords([buildSong({ name: 'Harbour' })]);
    await pressButton('Harbour');
    const { song } = await readLatestSong(services);
    expect(song.sections.map(({ cards }) => cards.length)).toEqual([1, 2]);
  });

  it('clears the history', async () => {
    await playTwoChords();
    await pressButton('New song');
    expect(screen.getByRole('button', { name: 'Save to song' })).toBeDisabled();
  });

  it('keeps the history when the write fails', async () => {
    const { sqlite } = await playTwoChords();
    sqlite.isDiskFull = true;
    await pressButton('New song');
    await pressButton('Close');
    expect(screen.getAllByRole('button', { name: /^Play / })).toHaveLength(2);
  });
});
