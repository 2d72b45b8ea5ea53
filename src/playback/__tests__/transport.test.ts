import { detectOnsetsMs, getPeak } from '../../../test/support/audio';
import {
  buildPlayableSong,
  buildTriadCards,
  buildTriadSong,
  createPlaybackHarness,
  USB_OUTPUT,
} from '../../../test/support/playbackHarness';
import { buildCard, buildSection } from '../../../test/support/songBuilders';
import { selectCardBeatIndex } from '../../store/playbackStore';
import { listIndexes } from '../../utils/numbers';

const TICKS_PER_BAR = 1920;
const SONG = buildTriadSong(['c', 'f', 'g']);

async function startSong(song = SONG, startTick = 0) {
  const harness = createPlaybackHarness();
  harness.transport.playSong(song, startTick);
  await harness.clock.advanceTime(100);
  return harness;
}

describe('playing a song', () => {
  it('hands one player a file with every note at its time', async () => {
    const cards = [buildCard({ beats: 2, feelMode: 'Gate' })];
    const { audio } = await startSong(buildPlayableSong({ sections: [buildSection({ cards })] }));
    const onsetsMs = audio.getStartedPlayers().flatMap((player) => detectOnsetsMs(player.getPcm()));
    expect(onsetsMs).toEqual([0, 250, 500, 750].map((timeMs) => expect.closeTo(timeMs, -1)));
  });

  it('starts at startTick', async () => {
    const { store, getSoundingNotes } = await startSong(SONG, TICKS_PER_BAR);
    expect(store.getState()).toMatchObject({ status: 'playing', cardId: 'f', positionMs: 2000 });
    expect(getSoundingNotes()).toEqual([53, 57, 60]);
  });

  it('notifies the store once per beat', async () => {
    const { clock, store } = await startSong();
    const beats: string[] = [];
    store.subscribe(({ cardId, beatIndex }) => beats.push(`${cardId}${beatIndex}`));
    await clock.advanceTime(2500);
    expect(beats).toEqual(['c1', 'c2', 'c3', 'f0', 'f1']);
  });

  it('changes the selected value of only the cards that the playhead leaves and enters', async () => {
    const { clock, store } = await startSong();
    const selectBeats = () =>
      ['c', 'f', 'g'].map((id) => selectCardBeatIndex(store.getState(), id));
    expect(selectBeats()).toEqual([0, null, null]);
    await clock.advanceTime(2000);
    expect(selectBeats()).toEqual([null, 0, null]);
  });

  it('sends no MIDI for a local-only song', async () => {
    const { midiOut, transport } = await startSong({ ...SONG, isLocalOnly: true });
    transport.stop();
    expect(midiOut.getSentMessages()).toEqual([]);
  });

  it('plays a local-only song while local sound is off', async () => {
    const { audio, clock, transport } = createPlaybackHarness({ isLocalSoundEnabled: false });
    transport.playSong({ ...SONG, isLocalOnly: true }, 0);
    await clock.advanceTime(100);
    expect(getPeak(audio.getPlayingPlayers()[0].getPcm())).toBeGreaterThan(0);
  });

  it('shows the title on the lock screen', async () => {
    const { audio } = await startSong({ ...SONG, title: 'Paper Boats' });
    expect(audio.getPlayingPlayers()[0].lockScreenTitle).toBe('Paper Boats');
  });

  it('holds an exclusive audio session only while playing', async () => {
    const { audio, transport } = await startSong();
    expect(audio.getSessionMode()).toBe('exclusive');
    transport.stop();
    expect(audio.getSessionMode()).toBe('mixed');
  });

  it('mixes with other apps while the virtual port is active', async () => {
    const { audio, clock, transport } = createPlaybackHarness({
      outputs: [{ ...USB_OUTPUT, kind: 'virtual' }],
    });
    transport.playSong(SONG, 0);
    await clock.advanceTime(100);
    expect(audio.getSessionMode()).toBe('mixed');
  });

  it('repeats a looped section past the end of its file', async () => {
    const sections = [
      buildSection({ cards: buildTriadCards(['c']) }),
      buildSection({ id: 'chorus', cards: buildTriadCards(['f', 'g']) }),
    ];
    const { clock, store, getPulseIntervalsMs } = await startSong(
      buildPlayableSong({ sections }, 'chorus'),
    );
    await clock.advanceTime(70_000);
    expect(store.getState()).toMatchObject({ sectionId: 'chorus', cardId: 'g', beatIndex: 0 });
    expect(new Set(getPulseIntervalsMs())).toEqual(new Set([20.833]));
  });

  it('plays a silent loop while local sound is off', async () => {
    const harness = createPlaybackHarness({ isLocalSoundEnabled: false });
    harness.transport.playSong(SONG, 0);
    await harness.clock.advanceTime(1500);
    expect(harness.audio.getPlayingPlayers().map((player) => getPeak(player.getPcm()))).toEqual([
      0,
    ]);
    expect(harness.getSoundingNotes()).toEqual([60, 64, 67]);
  });
});

describe('preparing a song', () => {
  function startSlowRender() {
    const harness = createPlaybackHarness();
    jest.spyOn(harness.audio.mixer, 'renderSong').mockImplementation((_song, _range, options) => {
      options?.onProgress?.(0.4);
      return new Promise(() => {});
    });
    harness.transport.playSong(SONG, 0);
    return harness;
  }

  it('shows progress only after 200 ms', async () => {
    const { clock, store } = startSlowRender();
    await clock.advanceTime(199);
    expect(store.getState()).toMatchObject({ status: 'preparing', renderProgress: null });
    await clock.advanceTime(1);
    expect(store.getState().renderProgress).toBe(0.4);
  });

  it('starts no player when stopped during the render', async () => {
    const { audio, clock, transport } = createPlaybackHarness();
    transport.playSong(SONG, 0);
    transport.stop();
    await clock.advanceTime(500);
    expect(audio.getPeakPlayerCount()).toBe(0);
  });

  it('prefills the cache once, with the last arrangement, after edits pause', async () => {
    const { audio, clock, transport } = createPlaybackHarness();
    const prefillCache = jest.spyOn(audio.mixer, 'prefillCache');
    transport.prefillCache(buildTriadSong(['c']).arrangement);
    await clock.advanceTime(300);
    transport.prefillCache(SONG.arrangement);
    await clock.advanceTime(1000);
    expect(prefillCache.mock.calls.map(([arrangement]) => arrangement)).toEqual([SONG.arrangement]);
  });
});

describe('ending playback', () => {
  type Harness = Awaited<ReturnType<typeof startSong>>;

  it.each<[string, (harness: Harness) => unknown]>([
    ['the end of the song', ({ clock }) => clock.advanceTime(6500)],
    ['Stop', ({ transport }) => transport.stop()],
    ['an unrequested pause', ({ audio }) => audio.getPlayingPlayers()[0].interrupt()],
    ['a player error', ({ audio }) => audio.getPlayingPlayers()[0].fail()],
    ['a headphone unplug', ({ midiOut }) => midiOut.emitAudioBecomingNoisy()],
    ['Stop all notes', ({ stopAllNotes }) => stopAllNotes()],
  ])('leaves no player, file, timer or note after %s', async (_cause, endPlayback) => {
    const harness = await startSong();
    await endPlayback(harness);
    const { audio, clock, midiOut, store, getMessages } = harness;
    expect(store.getState()).toMatchObject({ status: 'stopped', songId: null, cardId: null });
    expect(audio.getLivePlayers()).toEqual([]);
    expect(audio.getFileCount()).toBe(0);
    expect(clock.countPendingTasks()).toBe(0);
    expect(midiOut.getSoundingNotes()).toEqual([]);
    expect(midiOut.getPendingMessages()).toEqual([]);
    expect(getMessages('stop')).toHaveLength(1);
  });

  it('reports a player error', async () => {
    const { audio, events } = await startSong();
    audio.getPlayingPlayers()[0].fail();
    expect(events).toMatchObject([{ type: 'playerFailed' }]);
  });

  it.each([
    ['a full disk', { isDiskFull: true }, 'fileWriteFailed'],
    ['a refused player', { maxPlayerCount: 0 }, 'playerFailed'],
    ['a player that never starts', { startLatencyMs: 60_000 }, 'playerFailed'],
  ])('stops and reports %s', async (_cause, deviceFault, expectedType) => {
    const { audio, clock, events, store, transport } = createPlaybackHarness();
    Object.assign(audio.device, deviceFault);
    transport.playSong(SONG, 0);
    await clock.advanceTime(6000);
    expect(events).toMatchObject([{ type: expectedType }]);
    expect(store.getState().status).toBe('stopped');
    expect(audio.getFileCount()).toBe(0);
  });

  it('ends a song without cards without an error', async () => {
    const { clock, events, store } = await startSong(buildTriadSong([]));
    await clock.advanceTime(1500);
    expect(store.getState().status).toBe('stopped');
    expect(events).toEqual([]);
  });

  it('stops at the last bar line within 10 minutes and names the next card', async () => {
    const cards = listIndexes(310).map((index) =>
      buildCard({ id: `bar-${index}`, voicingId: null }),
    );
    const { clock, events } = await startSong(
      buildPlayableSong({ sections: [buildSection({ id: 'verse', cards })] }),
    );
    clock.setTimersSuspended(true);
    await clock.advanceTime(600_000);
    expect(events).toEqual([
      { type: 'durationLimitReached', songId: 'song', sectionId: 'verse', cardId: 'bar-299' },
    ]);
  });
});
