import { screen } from '@testing-library/react-native';

import { pressButton, runAndSettle } from '../../../../test/support/app';
import { buyPlan } from '../../../../test/support/paywall';
import { buildSong, buildSongWithCards } from '../../../../test/support/songBuilders';
import { chooseSongAction, launchSongList } from '../../../../test/support/songList';

const WAV_BYTES_PER_SECOND = 64_000;

async function openExportSheet(song = buildSong(), isPro = true) {
  const services = await launchSongList({ isPro, songs: [song] });
  await chooseSongAction(song.name, 'Export');
  return services;
}

/** Starts an audio export whose render waits until the returned `resumeRender` is called. */
async function startSuspendedAudioExport() {
  const { audio, files } = await openExportSheet();
  const { streamSong } = audio.mixer;
  let resumeRender;
  audio.mixer.streamSong = async (...parameters) => {
    await new Promise((resolve) => (resumeRender = resolve));
    return streamSong(...parameters);
  };
  await pressButton('Audio file');
  return { files, resumeRender };
}

describe('ExportSheet', () => {
  it('replaces unsafe characters in the file name', async () => {
    const { files } = await openExportSheet(buildSong({ name: 'Why? 50/50' }));
    await pressButton('MIDI file');
    expect(files.sharedFiles[0].name).toBe('Why_ 50_50.mid');
  });

  it('shows the BPM that a host displays for 6/8', async () => {
    await openExportSheet(buildSong({ tempo: 181, timeSigNum: 6, timeSigDen: 8 }));
    expect(screen.getByText(/90\.5 BPM/)).toBeOnTheScreen();
  });

  it('reports that a song of rests has no chords', async () => {
    await openExportSheet(buildSongWithCards([{ voicingId: null }]));
    expect(screen.getByText('No chords yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'MIDI file' })).toBeNull();
  });

  it('shares the chord sheet without Pro', async () => {
    const { files } = await openExportSheet(buildSong(), false);
    await pressButton('Chord sheet');
    expect(new TextDecoder().decode(files.sharedFiles[0].bytes)).toContain('| C / / / |');
  });

  it.each([
    ['MIDI file', 'Test song.mid'],
    ['Audio file', 'Test song.wav'],
  ])('shares the locked %s after a purchase', async (title, fileName) => {
    const { files } = await openExportSheet(buildSong(), false);
    await pressButton(`${title}, locked`);
    await buyPlan();
    expect(files.sharedFiles.map((file) => file.name)).toEqual([fileName]);
  });

  it('reports a failed share and allows a retry', async () => {
    const { files } = await openExportSheet();
    jest.spyOn(files, 'shareFile').mockRejectedValueOnce(new Error('Failed to share the file'));
    await pressButton('MIDI file');
    expect(screen.getByText("Couldn't export the song")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'MIDI file' })).toBeEnabled();
  });
});

describe('audio export', () => {
  it('shares at least the 2 seconds of a one-bar song', async () => {
    const { files } = await openExportSheet();
    await pressButton('Audio file');
    expect(files.sharedFiles[0].bytes.length).toBeGreaterThan(2 * WAV_BYTES_PER_SECOND);
  });

  it('shows progress during the render', async () => {
    await startSuspendedAudioExport();
    expect(screen.getByRole('progressbar', { name: 'Audio export progress' })).toBeOnTheScreen();
  });

  it.each(['Cancel', 'Close'])('ends silently without sharing on %s', async (buttonName) => {
    const { files, resumeRender } = await startSuspendedAudioExport();
    await pressButton(buttonName);
    await runAndSettle(resumeRender);
    expect(files.sharedFiles).toHaveLength(0);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('refuses a song longer than 30 minutes', async () => {
    await openExportSheet(buildSongWithCards(Array(76).fill({ beats: 16 }), { tempo: 40 }));
    expect(screen.getByRole('button', { name: 'Audio file' })).toBeDisabled();
    expect(screen.getByText(/over 30 minutes long/)).toBeOnTheScreen();
  });
});
