import { measureCentsOffset } from '../../../test/support/audio';
import { buildTriadSong, createPlaybackHarness } from '../../../test/support/playbackHarness';
import { getStrumFeel } from '../../seed/factoryPresets';
import { listIndexes } from '../../utils/numbers';
import type { ChordPreview } from '../previewPlayer';

const C_MAJOR: ChordPreview = {
  notes: [60, 64, 67],
  strumFeel: getStrumFeel('up'),
  instrument: 'piano',
};

describe('previews', () => {
  it('plays a piano key at its pitch', async () => {
    const { audio, clock, previews } = createPlaybackHarness();
    previews.playNote(69);
    await clock.advanceTime(0);
    expect(Math.abs(measureCentsOffset(audio.getPlayingPlayers()[0].getPcm(), 69))).toBeLessThan(5);
  });

  it('sets activePreviewId until the clip ends', async () => {
    const { clock, previews, store } = createPlaybackHarness();
    previews.playChord('c', C_MAJOR);
    await clock.advanceTime(2000);
    expect(store.getState().activePreviewId).toBe('c');
    await clock.advanceTime(500);
    expect(store.getState().activePreviewId).toBeNull();
  });

  it('plays only the latest request when an earlier one is still mixing', async () => {
    const { audio, clock, previews, store } = createPlaybackHarness();
    previews.playArrangement('progression', buildTriadSong(['c', 'f', 'g']).arrangement);
    previews.playChord('c', C_MAJOR);
    await clock.advanceTime(100);
    expect(audio.getStartedPlayers()).toHaveLength(1);
    expect(store.getState().activePreviewId).toBe('c');
  });

  it('replays a chord without mixing it again', async () => {
    const { audio, clock, previews } = createPlaybackHarness();
    previews.playChord('c', C_MAJOR);
    await clock.advanceTime(3000);
    previews.playChord('c', C_MAJOR);
    expect(audio.getPlayingPlayers()).toHaveLength(1);
  });

  it('falls silent after stop', async () => {
    const { audio, clock, previews } = createPlaybackHarness();
    previews.playChord('c', C_MAJOR);
    await clock.advanceTime(100);
    previews.stop();
    await clock.advanceTime(100);
    expect(audio.getPlayingPlayers()).toEqual([]);
  });

  it('cuts an arrangement at 30 seconds', async () => {
    const { audio, clock, previews } = createPlaybackHarness();
    previews.playArrangement('import', buildTriadSong(Array(40).fill('c')).arrangement);
    await clock.advanceTime(0);
    expect(Math.round(audio.getPlayingPlayers()[0].durationMs / 1000)).toBe(30);
  });

  it('uses two players and a bounded file cache for a run over every key', async () => {
    const { audio, clock, previews } = createPlaybackHarness();
    for (const note of listIndexes(128)) {
      previews.playNote(note);
      await clock.advanceTime(20);
    }
    expect(audio.getPeakPlayerCount()).toBe(2);
    expect(audio.getFileCount()).toBeLessThan(100);
  });

  it('frees its players and files in the background', async () => {
    const { audio, clock, previews, setForeground } = createPlaybackHarness();
    previews.playChord('c', C_MAJOR);
    await clock.advanceTime(100);
    setForeground(false);
    expect(audio.getLivePlayers()).toEqual([]);
    expect(audio.getFileCount()).toBe(0);
  });

  it('reports a full disk and clears activePreviewId', async () => {
    const { audio, clock, events, previews, store } = createPlaybackHarness();
    audio.device.isDiskFull = true;
    previews.playChord('c', C_MAJOR);
    await clock.advanceTime(0);
    expect(events).toMatchObject([{ type: 'fileWriteFailed' }]);
    expect(store.getState().activePreviewId).toBeNull();
  });
});
