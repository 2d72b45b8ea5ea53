import { buildSongWithCards } from '../../../test/support/songBuilders';
import { createTestServices } from '../../../test/support/testServices';
import { updateSection } from '../../music/song/sectionEdits';
import { setSongTempo } from '../../music/song/songEdits';
import { loadAppStores } from '../appStores';
import { connectSongPlayback, playOpenSong } from '../songPlayback';

async function openSongWithCustomChord() {
  const stores = await loadAppStores(createTestServices(), jest.fn());
  const voicing = await stores.voicingStore
    .getState()
    .createVoicing({ name: 'Mine', notes: [48, 64, 79] });
  const song = await stores.songListStore
    .getState()
    .addSong(buildSongWithCards([{ voicingId: voicing.id }]));
  await stores.songEditorStore.getState().openSong(song.id);
  return { stores, song, voicing, transport: stores.playback.transport };
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('prefills the bar cache when a song opens', async () => {
  const { stores, song, transport } = await openSongWithCustomChord();
  const prefillCache = jest.spyOn(transport, 'prefillCache');

  connectSongPlayback(stores, song.id);
  jest.advanceTimersByTime(300);

  expect(prefillCache).toHaveBeenCalledWith(expect.objectContaining({ durationTicks: 1920 }));
});

it('arranges a stopped song once after consecutive edits', async () => {
  const { stores, song, transport } = await openSongWithCustomChord();
  connectSongPlayback(stores, song.id);
  const prefillCache = jest.spyOn(transport, 'prefillCache');
  const { applyEdit } = stores.songEditorStore.getState();

  applyEdit((openSong) => setSongTempo(openSong, 121));
  applyEdit((openSong) => setSongTempo(openSong, 122));
  jest.advanceTimersByTime(300);

  expect(prefillCache.mock.calls.map(([{ tempo }]) => tempo)).toEqual([122]);
});

it('does not update a playing song after a lyrics edit', async () => {
  const { stores, song, transport } = await openSongWithCustomChord();
  connectSongPlayback(stores, song.id);
  stores.playbackStore.setState({ status: 'playing' });
  const updateSong = jest.spyOn(transport, 'updateSong');

  stores.songEditorStore
    .getState()
    .applyEdit((openSong) => updateSection(openSong, song.sections[0].id, { lyrics: 'La' }));

  expect(updateSong).not.toHaveBeenCalled();
});

it('passes the new notes of an edited custom voicing to the transport', async () => {
  const { stores, song, voicing, transport } = await openSongWithCustomChord();
  connectSongPlayback(stores, song.id);
  stores.playbackStore.setState({ status: 'playing' });
  const updateSong = jest.spyOn(transport, 'updateSong');

  await stores.voicingStore
    .getState()
    .updateVoicing(voicing.id, { name: 'Mine', notes: [48, 63, 79] });

  const [[{ arrangement }]] = updateSong.mock.calls;
  expect(arrangement.parts.chords.map(({ note }) => note)).toEqual([48, 63, 79]);
});

it("leaves Jam's clock running when the editor closes", async () => {
  const { stores, song, transport } = await openSongWithCustomChord();
  const unsubscribe = connectSongPlayback(stores, song.id);
  transport.startJamClock(120);

  unsubscribe();

  expect(stores.playbackStore.getState().isJamClockRunning).toBe(true);
});

it('plays from the start after the cursor is set to a removed section', async () => {
  const { stores, transport } = await openSongWithCustomChord();
  const playSong = jest.spyOn(transport, 'playSong').mockImplementation();
  stores.songEditorStore.getState().setCursor({ sectionId: 'removed', cardId: 'removed' });

  playOpenSong(stores);

  expect(playSong).toHaveBeenCalledWith(expect.anything(), 0);
});
