import * as fc from 'fast-check';

import { parseMidiTracks } from '../../../test/support/parsedMidi';
import {
  BLUETOOTH_OUTPUT,
  buildPlayableSong,
  buildTriadSong,
  createPlaybackHarness,
  USB_OUTPUT,
} from '../../../test/support/playbackHarness';
import { songArbitrary } from '../../../test/support/songArbitrary';
import { buildCard, buildSection } from '../../../test/support/songBuilders';
import { exportSongMidi } from '../../formats/midi/exportSongMidi';
import { getMsPerTick, getSongDurationMs } from '../../music/timing';
import { FACTORY_VOICINGS_BY_ID } from '../../seed/factoryVoicings';
import { listIndexes } from '../../utils/numbers';
import type { MidiRouting } from '../midi/midiRouting';

const SONG = buildTriadSong(['c', 'f', 'g', 'a']);
const BAND_LOOP = buildPlayableSong(
  { sections: [buildSection({ id: 'verse', bassEnabled: true, drumPresetId: 'pop' })] },
  'verse',
);

async function startSong(song = SONG, routing: Partial<MidiRouting> = {}, startTick = 0) {
  const harness = createPlaybackHarness({ isLocalSoundEnabled: false, ...routing });
  harness.transport.playSong(song, startTick);
  await harness.clock.advanceTime(100);
  return harness;
}

describe('MIDI clock', () => {
  it.each([
    [40, 4, 4, 9600],
    [97, 4, 4, 23_280],
    [240, 4, 4, 57_600],
    [40, 6, 8, 4800],
    [97, 6, 8, 11_640],
    [240, 6, 8, 28_800],
  ] as const)(
    'at %d BPM in %d/%d sends %d punctual pulses in 10 minutes without timers',
    async (tempo, timeSigNum, timeSigDen, expectedPulseCount) => {
      const cards = listIndexes(tempo).map(() => buildCard({ beats: 10 }));
      const { clock, getMessages } = await startSong(
        buildPlayableSong({ tempo, timeSigNum, timeSigDen, sections: [buildSection({ cards })] }),
      );
      clock.setTimersSuspended(true);
      await clock.advanceTime(601_000);

      const [{ timestampMs: startTimeMs }] = getMessages('start');
      const pulseIntervalMs = 600_000 / expectedPulseCount;
      const errorsMs = getMessages('clock').map((pulse, index) =>
        Math.abs(pulse.timestampMs - startTimeMs - index * pulseIntervalMs),
      );
      expect(errorsMs).toHaveLength(expectedPulseCount);
      expect(Math.max(...errorsMs)).toBeLessThan(0.1);
    },
  );

  it('sends Start before the first pulse', async () => {
    const { midiOut } = await startSong();
    expect(midiOut.getSentMessages().slice(0, 2)).toMatchObject([
      { type: 'start' },
      { type: 'clock' },
    ]);
  });

  it('sends Song Position and Continue from a later position', async () => {
    const { midiOut } = await startSong(SONG, {}, 3840);
    expect(midiOut.getSentMessages().slice(0, 3)).toMatchObject([
      { type: 'songPosition', sixteenthCount: 32 },
      { type: 'continue' },
      { type: 'clock' },
    ]);
  });

  it('sends only notes to an output with clock off', async () => {
    const { midiOut, transport } = await startSong(SONG, {
      outputs: [{ ...USB_OUTPUT, clockOut: false }],
    });
    transport.stop();
    expect(new Set(midiOut.getSentMessages().map(({ type }) => type))).toEqual(
      new Set(['noteOn', 'noteOff']),
    );
  });

  it('joins a new output on the next sixteenth and keeps the pulse interval of the other', async () => {
    const { clock, getMessages, getPulseIntervalsMs, updateRouting } = await startSong();
    await clock.advanceTime(1000);
    updateRouting({ outputs: [USB_OUTPUT, BLUETOOTH_OUTPUT] });
    await clock.advanceTime(1000);
    expect(getMessages('songPosition', BLUETOOTH_OUTPUT.id)).toMatchObject([{ sixteenthCount: 9 }]);
    expect(getMessages('clock', BLUETOOTH_OUTPUT.id)[0].timestampMs).toBe(
      getMessages('clock')[9 * 6].timestampMs,
    );
    expect(new Set(getPulseIntervalsMs())).toEqual(new Set([20.833]));
  });

  it('sends Stop to an output whose clock is switched off', async () => {
    const { getMessages, updateRouting } = await startSong();
    updateRouting({ outputs: [{ ...USB_OUTPUT, clockOut: false }] });
    expect(getMessages('stop')).toHaveLength(1);
  });

  it.each([-100, 300])('keeps every pulse when the offset becomes %d ms', async (offsetMs) => {
    const { clock, getMessages, updateRouting } = await startSong();
    updateRouting({ offsetMs });
    await clock.advanceTime(9000);
    expect(getMessages('clock')).toHaveLength(384);
    expect(getMessages('stop')[0].timestampMs - getMessages('start')[0].timestampMs).toBeCloseTo(
      8000 + offsetMs,
    );
  });
});

describe('song notes', () => {
  it('equal the notes of the exported file', async () => {
    const property = fc.asyncProperty(songArbitrary, async (song) => {
      fc.pre(getSongDurationMs(song) > 0);
      const { clock, midiOut, getMessages } = await startSong(buildPlayableSong(song));
      clock.setTimersSuspended(true);
      await clock.advanceTime(getSongDurationMs(song));

      const [{ timestampMs: startTimeMs }] = getMessages('start');
      const liveNotes = midiOut.getSentMessages().flatMap((message) => {
        if (!('note' in message)) return [];
        const tick = Math.round((message.timestampMs - startTimeMs) / getMsPerTick(song));
        const velocity = message.type === 'noteOn' ? message.velocity : 0;
        return [tick, message.channel, message.note, velocity].join();
      });
      const exportedNotes = parseMidiTracks(exportSongMidi(song, FACTORY_VOICINGS_BY_ID))
        .flat()
        .flatMap((event) => {
          if (!('noteNumber' in event)) return [];
          const velocity = event.type === 'noteOn' ? event.velocity : 0;
          return [event.tick, event.channel + 1, event.noteNumber, velocity].join();
        });
      expect(liveNotes.sort()).toEqual(exportedNotes.sort());
    });
    await fc.assert(property, { numRuns: 25 });
  });

  it.each([
    [1, 2],
    [9, 11],
    [16, 1],
  ])('use channel %d for chords, %d for bass and 10 for drums', async (channel, bassChannel) => {
    const { getMessages } = await startSong(BAND_LOOP, { outputs: [{ ...USB_OUTPUT, channel }] });
    const getChannel = (note: number) =>
      getMessages('noteOn').find((message) => message.note === note)?.channel;
    expect([60, 48, 36].map(getChannel)).toEqual([channel, bassChannel, 10]);
  });

  it('are not delayed by a 5 s JavaScript stall', async () => {
    const baseline = await startSong(BAND_LOOP, { isLocalSoundEnabled: true });
    await baseline.clock.advanceTime(40_000);

    const stalled = await startSong(BAND_LOOP, { isLocalSoundEnabled: true });
    await stalled.clock.advanceTime(35_000);
    stalled.clock.blockThread(5000);

    expect(stalled.midiOut.getSentMessages()).toEqual(baseline.midiOut.getSentMessages());
  });

  it('are dropped, not sent in a burst, after a stall that outlasts the queue', async () => {
    const { clock, getMessages } = await startSong(BAND_LOOP);
    clock.blockThread(60_000);
    const sentNoteCount = getMessages('noteOn').length;
    await clock.advanceTime(0);
    expect(getMessages('noteOn').length - sentNoteCount).toBeLessThan(15);
  });

  it('move a sounding chord to the new channel', async () => {
    const { clock, midiOut, updateRouting } = await startSong();
    updateRouting({ outputs: [{ ...USB_OUTPUT, channel: 4 }] });
    await clock.advanceTime(50);
    expect(midiOut.getSoundingNotes().map(({ channel }) => channel)).toEqual([4, 4, 4]);
  });

  it('end on a removed output while the audio continues', async () => {
    const { audio, clock, getSoundingNotes, updateRouting } = await startSong(SONG, {
      isLocalSoundEnabled: true,
    });
    updateRouting({ outputs: [] });
    await clock.advanceTime(3000);
    expect(getSoundingNotes()).toEqual([]);
    expect(audio.getStartedPlayers()).toMatchObject([{ isPlaying: true }]);
  });
});
