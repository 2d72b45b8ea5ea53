import * as fc from 'fast-check';

import { createFakeAudio } from '../../../test/audio.fake';
import { createFakeMidiOut } from '../../../test/midi.fake';
import {
  BLUETOOTH_OUTPUT,
  buildPadConfiguration,
  buildPlayableSong,
  buildTriadSong,
  createPlaybackHarness,
  USB_OUTPUT,
  type PlaybackHarness,
} from '../../../test/support/playbackHarness';
import { buildCard, buildSection } from '../../../test/support/songBuilders';
import { getStrumFeel } from '../../seed/factoryPresets';
import { createPlaybackStore } from '../../store/playbackStore';
import { MIDI_CHANNEL_RANGE, MIDI_OFFSET_MS_RANGE } from '../../types/limits';
import { listIndexes } from '../../utils/numbers';
import { createPlayback } from '../playback';

const BAND_SECTION = buildSection({
  id: 'verse',
  drumPresetId: 'rock',
  bassEnabled: true,
  cards: [
    buildCard({ id: 'c', beats: 7, strumFeelId: 'harp' }),
    buildCard({ id: 'f', beats: 3, feelMode: 'Arp' }),
  ],
});
const SONGS = [
  buildTriadSong([]),
  buildTriadSong(['c', 'f']),
  buildPlayableSong({ sections: [BAND_SECTION], tempo: 240 }),
  buildPlayableSong({ sections: [BAND_SECTION], tempo: 97, timeSigNum: 6, timeSigDen: 8 }),
];

const stepValuesArbitrary = fc.record({
  padId: fc.constantFrom('c', 'em'),
  songIndex: fc.nat(SONGS.length - 1),
  startTick: fc.nat(4000),
  channel: fc.integer(MIDI_CHANNEL_RANGE),
  offsetMs: fc.integer(MIDI_OFFSET_MS_RANGE),
  isEnabled: fc.boolean(),
  delayMs: fc.oneof(fc.constant(0), fc.nat(1200)),
});
type StepValues = typeof stepValuesArbitrary extends fc.Arbitrary<infer Values> ? Values : never;

const ACTIONS: Record<string, (harness: PlaybackHarness, values: StepValues) => void> = {
  pressPad: ({ pads }, { padId }) => pads.press(padId, 100),
  releasePad: ({ pads }, { padId }) => pads.release(padId),
  setSustain: ({ pads }, { isEnabled }) =>
    pads.configure(
      buildPadConfiguration({ isSustainEnabled: isEnabled, strumFeel: getStrumFeel('harp') }),
    ),
  playSong: ({ transport }, { songIndex, startTick }) =>
    transport.playSong(SONGS[songIndex], startTick),
  editSong: ({ transport }, { songIndex, isEnabled }) =>
    transport.updateSong({ ...SONGS[songIndex], loopSectionId: isEnabled ? 'verse' : null }),
  startJamClock: ({ transport }) => transport.startJamClock(120),
  stopTransport: ({ transport }) => transport.stop(),
  setChannel: ({ updateRouting }, { channel }) =>
    updateRouting({ outputs: [{ ...USB_OUTPUT, channel }] }),
  setOffset: ({ updateRouting }, { offsetMs }) => updateRouting({ offsetMs }),
  setLocalSound: ({ updateRouting }, { isEnabled }) =>
    updateRouting({ isLocalSoundEnabled: isEnabled }),
  connectOutput({ midiOut, updateRouting }) {
    midiOut.connectOpenOutput(BLUETOOTH_OUTPUT);
    updateRouting({ outputs: [USB_OUTPUT, BLUETOOTH_OUTPUT] });
  },
  disconnectOutput({ midiOut, updateRouting }) {
    midiOut.disconnectOutput(BLUETOOTH_OUTPUT.id);
    updateRouting({ outputs: [USB_OUTPUT] });
  },
  stallThread: ({ clock }, { delayMs }) => clock.blockThread(delayMs),
};

describe('playback', () => {
  it('leaves no note, player, file or timer after any sequence of actions', async () => {
    const stepArbitrary = fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), stepValuesArbitrary);
    const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 30, size: 'max' });
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const harness = createPlaybackHarness();
      const { audio, clock, midiOut, pads, store, transport } = harness;
      pads.configure(buildPadConfiguration());
      pads.setFocused(true);
      transport.playSong(SONGS[3], 0);

      for (const [actionName, values] of steps) {
        ACTIONS[actionName](harness, values);
        if (values.delayMs > 0) await clock.advanceTime(values.delayMs);
      }
      // The song runs to its end, because Stop would also silence a stuck note.
      ['c', 'em'].forEach(pads.release);
      transport.updateSong(SONGS[1]);
      await clock.advanceTime(15_000);
      expect(store.getState().status).toBe('stopped');
      expect(midiOut.getSoundingNotes()).toEqual([]);

      transport.stop();
      pads.configure(buildPadConfiguration({ pads: [] }));
      expect(audio.getLivePlayers()).toEqual([]);
      expect([audio.getFileCount(), clock.countPendingTasks()]).toEqual([0, 0]);
      expect(harness.events).toEqual([]);
    });
    await fc.assert(property, { numRuns: 30 });
  }, 60_000);

  it('stays within 14 players with 16 pads, previews and a handover', async () => {
    const { audio, clock, pads, previews, transport } = createPlaybackHarness();
    pads.configure(
      buildPadConfiguration({
        pads: listIndexes(16).map((index) => ({ id: `${index}`, notes: [60] })),
      }),
    );
    pads.setFocused(true);
    await clock.advanceTime(0);
    transport.playSong(SONGS[1], 0);
    transport.updateSong(SONGS[2]);
    for (const note of [60, 62, 64]) {
      previews.playNote(note);
      await clock.advanceTime(200);
    }
    expect(audio.getPeakPlayerCount()).toBe(14);
  });

  it('sends All Notes Off to every active output for Stop all notes', () => {
    const { midiOut, stopAllNotes } = createPlaybackHarness({
      outputs: [USB_OUTPUT, BLUETOOTH_OUTPUT],
    });
    stopAllNotes();
    expect(midiOut.getSentMessages()).toMatchObject([
      { type: 'allNotesOff', outputId: USB_OUTPUT.id },
      { type: 'allNotesOff', outputId: BLUETOOTH_OUTPUT.id },
    ]);
  });
});

describe('playback on the system clock', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('moves the playhead with performance.now', async () => {
    const playback = createPlayback({
      audio: createFakeAudio(),
      midiOut: createFakeMidiOut(),
      onEvent: jest.fn(),
    });
    const store = createPlaybackStore(playback);
    playback.transport.playSong(buildTriadSong(['c', 'f']), 0);
    await jest.advanceTimersByTimeAsync(2600);
    expect(store.getState()).toMatchObject({ cardId: 'f', beatIndex: 1 });
  });
});
