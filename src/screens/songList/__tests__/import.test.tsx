import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../../../test/support/app';
import { listVoicingNames } from '../../../../test/support/chordFactory';
import {
  buildChord,
  buildMelody,
  buildMidiBytes,
  buildProgression,
  buildTrack,
} from '../../../../test/support/importFiles';
import { buyPlan } from '../../../../test/support/paywall';
import { importFile, launchSongList, readLatestSong } from '../../../../test/support/songList';
import { listIndexes } from '../../../utils/numbers';

const C_MAJOR = [60, 64, 67];
const G_MAJOR = [55, 59, 62];
const CHORD_TRACK = buildTrack(buildProgression([C_MAJOR, G_MAJOR], 4));
const MELODY_TRACK = buildTrack(buildMelody([72, 76, 79, 76, 74, 71, 79, 74], 1));
const DRUM_TRACK = buildTrack(buildChord([36, 42], 0, 1, { channel: 10 }));
const CHORD_FILE = buildMidiBytes([CHORD_TRACK]);
const SONG_FILE = buildMidiBytes([CHORD_TRACK, MELODY_TRACK, DRUM_TRACK]);
const PRESET_FILE = encodeText(
  '{"progression":{"chords":[{"name":"Glass","notes":[48,62,63,70]}]}}',
);

function encodeText(text) {
  return new TextEncoder().encode(text);
}

async function launchAndImport(bytes) {
  const services = await launchSongList({ isPro: true });
  await importFile(services, 'Sketch.mid', bytes);
  return services;
}

describe('import', () => {
  it('continues after a free user buys Pro', async () => {
    const { files } = await launchSongList();
    files.nextPickedFile = { name: 'Sketch.mid', bytes: CHORD_FILE };
    await pressButton('Import, locked');
    await buyPlan();
    expect(await screen.findByText('Song imported')).toBeOnTheScreen();
  });

  it('shows nothing when the picker is cancelled', async () => {
    await launchSongList({ isPro: true });
    await pressButton('Import');
    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByRole('button', { name: 'Import' })).toBeEnabled();
  });

  it('shows progress while the file is analyzed', async () => {
    const services = await launchSongList({ isPro: true });
    jest.spyOn(services.audio.clock, 'yieldToUi').mockReturnValueOnce(new Promise(() => {}));
    await importFile(services, 'Sketch.mid', SONG_FILE);
    expect(screen.getByRole('progressbar', { name: 'Import progress' })).toBeOnTheScreen();
  });

  it('opens the imported song from the summary', async () => {
    await launchAndImport(CHORD_FILE);
    await pressButton('Open song');
    expect(screen.getByRole('button', { name: 'Sketch, song options' })).toBeOnTheScreen();
  });

  it('lists the adjustments', async () => {
    await launchAndImport(SONG_FILE);
    await pressButton('Import song');
    expect(screen.getByText('Left out 2 drum hits.')).toBeOnTheScreen();
  });

  it.each([
    ["Couldn't read this file", 'The file is empty.', new Uint8Array(0)],
    ["Couldn't read this file", /isn't a MIDI file/, encodeText('C G Am F')],
    ["Couldn't read this file", /is cut short/, CHORD_FILE.slice(0, -10)],
    ['Nothing to import', /no notes/, buildMidiBytes([buildTrack([])])],
    ['Nothing to import', /only drums/, buildMidiBytes([DRUM_TRACK])],
    ['This file is too big', /up to 5 MB/, new Uint8Array(5 * 1024 * 1024 + 1)],
  ])('shows "%s" with the cause %s', async (title, cause, bytes) => {
    await launchAndImport(bytes);
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByText(cause)).toBeOnTheScreen();
  });

  it('reports a picker failure', async () => {
    const { files } = await launchSongList({ isPro: true });
    jest.spyOn(files, 'pickFile').mockRejectedValue(new Error('Failed to read document'));
    await pressButton('Import');
    expect(screen.getByText("Couldn't import this file")).toBeOnTheScreen();
  });
});

describe('import mode choice', () => {
  it('preselects "Find the chords"', async () => {
    await launchAndImport(SONG_FILE);
    expect(screen.getByRole('radio', { name: 'Find the chords, 2 cards' })).toBeChecked();
  });

  it('stores the cards of the selected mode', async () => {
    const services = await launchAndImport(SONG_FILE);
    await pressControl('radio', 'Keep every note, 8 cards');
    await pressButton('Import song');
    const { song } = await readLatestSong(services);
    expect(song.sections[0].cards).toHaveLength(8);
  });

  it('disables a mode that exceeds the card limit and names the limit', async () => {
    const arpeggio = listIndexes(2001).map((index) => C_MAJOR[index % 3]);
    await launchAndImport(buildMidiBytes([buildTrack(buildMelody(arpeggio, 0.25))]));
    expect(screen.getByRole('radio', { name: 'Keep every note, 2,001 cards' })).toBeDisabled();
    expect(screen.getByText(/up to 2,000 cards/)).toBeOnTheScreen();
  });

  it('plays a preview until the sheet closes', async () => {
    const { audio } = await launchAndImport(SONG_FILE);
    await pressButton('Preview Find the chords');
    expect(audio.getPlayingPlayers()).toHaveLength(1);
    await pressButton('Close');
    expect(audio.getPlayingPlayers()).toHaveLength(0);
  });

  it('stores nothing when the sheet is closed', async () => {
    const { sqlite } = await launchAndImport(SONG_FILE);
    await pressButton('Close');
    expect(sqlite.dumpTables()).toMatchObject({ songs: [], customVoicings: [] });
  });

  it('stays open for a retry when the disk is full', async () => {
    const { sqlite } = await launchAndImport(SONG_FILE);
    sqlite.isDiskFull = true;
    await pressButton('Import song');
    expect(screen.getByText(/out of space/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import song' })).toBeEnabled();
  });
});

describe('preset import', () => {
  it('opens My Chords with the imported chords', async () => {
    await launchAndImport(PRESET_FILE);
    await pressButton('Open My Chords');
    expect(screen.getByRole('heading', { name: 'Chord Factory' })).toBeOnTheScreen();
    expect(screen.getByText('Glass')).toBeOnTheScreen();
  });

  it('lists the imported chords in file order', async () => {
    const chords = [
      { name: 'Glass', notes: [48, 62, 63, 70] },
      { name: 'Amber', notes: [50, 64, 65, 72] },
    ];
    await launchAndImport(encodeText(JSON.stringify({ progression: { chords } })));

    await pressButton('Open My Chords');

    expect(listVoicingNames()).toEqual(['Glass', 'Amber']);
  });

  it('reports that a second import adds nothing', async () => {
    const services = await launchAndImport(PRESET_FILE);
    await pressButton('Close');
    await importFile(services, 'Sketch.progression', PRESET_FILE);
    expect(screen.getByText('No new chords')).toBeOnTheScreen();
  });
});
