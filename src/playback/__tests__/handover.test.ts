import { getPeak } from '../../../test/support/audio';
import {
  buildPlayableSong,
  buildTriadSong,
  createPlaybackHarness,
  type PlaybackHarness,
} from '../../../test/support/playbackHarness';
import { buildCard, buildSection } from '../../../test/support/songBuilders';
import type { MidiRouting } from '../midi/midiRouting';

const PULSES_PER_BAR = 96;
const SONG = buildTriadSong(['c', 'f', 'g', 'a']);
const EDITED_SONG = buildTriadSong(['c', 'd', 'g', 'a']);

/** Times in the result are relative to the song's first sound. */
async function startSong(song = SONG, routing: Partial<MidiRouting> = {}) {
  const harness = createPlaybackHarness(routing);
  const { clock, transport, getMessages } = harness;
  transport.playSong(song, 0);
  await clock.advanceTime(100);
  const startTimeMs = getMessages('start')[0].timestampMs;
  return {
    ...harness,
    startTimeMs,
    advanceTo: (timeMs: number) => clock.advanceTime(startTimeMs + timeMs - clock.getTimeMs()),
    getBarTimesMs: () =>
      getMessages('clock')
        .filter((_pulse, index) => index % PULSES_PER_BAR === 0)
        .map((pulse) => Math.round(pulse.timestampMs - startTimeMs)),
  };
}

/** The lowest note of each triad sent. */
function getSentRoots({ getMessages }: PlaybackHarness): number[] {
  return getMessages('noteOn')
    .filter((_message, index) => index % 3 === 0)
    .map(({ note }) => note);
}

describe('editing during playback', () => {
  it('swaps the players within half a frame of the next bar line', async () => {
    const { audio, transport, startTimeMs, advanceTo } = await startSong();
    transport.updateSong(EDITED_SONG);
    await advanceTo(2500);
    const [oldPlayer, newPlayer] = audio.getStartedPlayers();
    expect(Math.abs(Number(oldPlayer.releaseTimeMs) - startTimeMs - 2000)).toBeLessThanOrEqual(8);
    expect(Math.abs(newPlayer.starts[0].timeMs - startTimeMs - 2000)).toBeLessThanOrEqual(8);
    expect(audio.getFileCount()).toBe(1);
  });

  it('does not start the new player early when files load slowly', async () => {
    const { audio, clock, transport } = createPlaybackHarness();
    audio.device.loadDurationMs = 200;
    transport.playSong(SONG, 0);
    transport.updateSong(EDITED_SONG);
    await clock.advanceTime(3000);
    const [oldStart, newStart] = audio.getStartedPlayers().map((player) => player.starts[0]);
    expect(Math.abs(newStart.timeMs - oldStart.timeMs - 2000)).toBeLessThanOrEqual(8);
  });

  it('sends the edited chord with no doubled or dropped pulse', async () => {
    const harness = await startSong();
    harness.transport.updateSong(EDITED_SONG);
    await harness.advanceTo(9000);
    expect(getSentRoots(harness)).toEqual([60, 62, 55, 57]);
    expect(harness.getPulseIntervalsMs()).toEqual(Array(4 * PULSES_PER_BAR - 1).fill(20.833));
  });

  it('changes the tempo on the bar line', async () => {
    const { transport, advanceTo, getBarTimesMs } = await startSong();
    transport.updateSong(buildTriadSong(['c', 'f', 'g', 'a'], { tempo: 240 }));
    await advanceTo(6000);
    expect(getBarTimesMs()).toEqual([0, 2000, 3000, 4000]);
  });

  it('lets a later edit take the same bar line', async () => {
    const harness = await startSong();
    harness.transport.updateSong(EDITED_SONG);
    await harness.advanceTo(1000);
    harness.transport.updateSong(buildTriadSong(['c', 'e']));
    await harness.advanceTo(5000);
    expect(getSentRoots(harness)).toEqual([60, 64]);
    expect(harness.audio.getPeakPlayerCount()).toBe(2);
  });

  it.each([
    ['a card is inserted before the playhead', ['d', 'c', 'f', 'g', 'a'], [60, 53, 55, 57]],
    ['the playing card is deleted', ['f', 'g', 'a'], [60, 53, 55, 57]],
    ['every later card is deleted', ['c'], [60]],
    ['every card is deleted', [], [60]],
  ])('continues from the right card when %s', async (_edit, roots, expectedRoots) => {
    const harness = await startSong();
    harness.transport.updateSong(buildTriadSong(roots));
    await harness.advanceTo(9000);
    expect(getSentRoots(harness)).toEqual(expectedRoots);
    expect(harness.store.getState().status).toBe('stopped');
    expect(harness.events).toEqual([]);
  });

  it('plays a card that is appended during the last bar, with one Stop', async () => {
    const harness = await startSong(buildTriadSong(['c']));
    harness.transport.updateSong(buildTriadSong(['c', 'f']));
    await harness.advanceTo(5000);
    expect(getSentRoots(harness)).toEqual([60, 53]);
    expect(harness.getMessages('stop')).toHaveLength(1);
  });

  it('turns a loop on and off without a jump', async () => {
    const song = buildTriadSong(['c', 'f']);
    const harness = await startSong(song);
    harness.transport.updateSong({ ...song, loopSectionId: 'verse' });
    await harness.advanceTo(4500);
    harness.transport.updateSong(song);
    await harness.advanceTo(12_000);
    expect(getSentRoots(harness)).toEqual([60, 53, 60, 53]);
  });

  it('restarts a MIDI chord that spans the bar line', async () => {
    const sections = [buildSection({ cards: [buildCard({ beats: 8 })] })];
    const { transport, advanceTo, getSoundingNotes } = await startSong(
      buildPlayableSong({ sections }),
    );
    transport.updateSong(buildPlayableSong({ sections, tempo: 100 }));
    await advanceTo(3000);
    expect(getSoundingNotes()).toEqual([60, 64, 67]);
  });

  it('applies an edit that arrives before the first sound', async () => {
    const harness = createPlaybackHarness();
    harness.transport.playSong(SONG, 0);
    harness.transport.updateSong(EDITED_SONG);
    await harness.clock.advanceTime(3000);
    expect(getSentRoots(harness)).toEqual([60, 62]);
  });

  it.each([
    ['an equal arrangement', buildTriadSong(['c', 'f', 'g', 'a'], { name: 'Renamed' })],
    ['another song', { ...EDITED_SONG, songId: 'other' }],
  ])('keeps the player for an update with %s', async (_update, song) => {
    const { audio, transport, advanceTo } = await startSong();
    transport.updateSong(song);
    await advanceTo(3000);
    expect(audio.getStartedPlayers()).toHaveLength(1);
  });

  it('uses the following bar line when a stall misses the first', async () => {
    const harness = await startSong();
    harness.transport.updateSong(buildTriadSong(['c', 'f', 'g', 'a'], { tempo: 240 }));
    await harness.advanceTo(1000);
    harness.clock.blockThread(1500);
    await harness.advanceTo(7000);
    expect(harness.getBarTimesMs()).toEqual([0, 2000, 4000, 5000]);
  });

  it('skips the audio ahead to the MIDI when a stall follows the commit', async () => {
    const { audio, clock, transport, startTimeMs, advanceTo } = await startSong();
    transport.updateSong(EDITED_SONG);
    await advanceTo(1900);
    clock.blockThread(600);
    await advanceTo(3000);
    const [{ timeMs, positionMs }] = audio.getPlayingPlayers()[0].starts;
    expect(timeMs - positionMs - startTimeMs).toBeCloseTo(2000);
  });

  it('stops and reports a full disk', async () => {
    const { audio, events, transport, advanceTo } = await startSong();
    audio.device.isDiskFull = true;
    transport.updateSong(EDITED_SONG);
    await advanceTo(1000);
    expect(events).toMatchObject([{ type: 'fileWriteFailed' }]);
    expect(audio.getLivePlayers()).toEqual([]);
  });

  it('restores local sound when the last output is lost with the screen locked', async () => {
    const { audio, clock, advanceTo, updateRouting } = await startSong(SONG, {
      isLocalSoundEnabled: false,
    });
    clock.setTimersSuspended(true);
    updateRouting({ outputs: [] });
    await advanceTo(3000);
    expect(audio.getPlayingPlayers().map((player) => getPeak(player.getPcm()) > 0)).toEqual([true]);
  });
});

describe('the clock anchor', () => {
  it('is the time at which the player began to sound', async () => {
    const { audio, startTimeMs } = await startSong();
    expect(startTimeMs).toBe(audio.getPlayingPlayers()[0].starts[0].timeMs);
  });

  it.each([
    [-80, [0, 2080, 4080, 6080]],
    [80, [0, 2000, 3920, 5920]],
    [-25, [0, 2000, 4000, 6000]],
  ])('gives, after a %d ms jump in the audio, bars at %j', async (jumpMs, expectedTimesMs) => {
    const { audio, advanceTo, getBarTimesMs, getMessages } = await startSong();
    await advanceTo(200);
    audio.getPlayingPlayers()[0].shiftPosition(jumpMs);
    await advanceTo(9000);
    expect(getBarTimesMs()).toEqual(expectedTimesMs);
    expect(getMessages('clock')).toHaveLength(4 * PULSES_PER_BAR);
  });

  it('ignores two readings over the drift limit', async () => {
    const { audio, advanceTo, getBarTimesMs } = await startSong();
    const [player] = audio.getPlayingPlayers();
    player.shiftPosition(100);
    await advanceTo(560);
    player.shiftPosition(-100);
    await advanceTo(5000);
    expect(getBarTimesMs()).toEqual([0, 2000, 4000]);
  });

  it('follows a new player that started late', async () => {
    const { audio, transport, startTimeMs, advanceTo, getBarTimesMs } = await startSong();
    audio.device.startLatencyMs = 60;
    transport.updateSong(EDITED_SONG);
    await advanceTo(5000);
    const handoverTimeMs = audio.getPlayingPlayers()[0].starts[0].timeMs - startTimeMs;
    expect(getBarTimesMs()).toEqual([0, 2000, handoverTimeMs + 2000]);
  });
});
