import type { MidiMessage } from './midiQueue';
import { buildCard, buildSection, buildSong } from './songBuilders';
import { arrangeSong } from '../../src/music/arrangement/arrangeSong';
import { DEFAULT_MIDI_ROUTING, type MidiRouting } from '../../src/playback/midi/midiRouting';
import type { PadConfiguration } from '../../src/playback/pads/padConfiguration';
import { createPlayback } from '../../src/playback/playback';
import type { PlaybackEvent } from '../../src/playback/playbackEvent';
import type { PlayableSong } from '../../src/playback/transport/transport';
import { getStrumFeel } from '../../src/seed/factoryPresets';
import { FACTORY_VOICINGS_BY_ID } from '../../src/seed/factoryVoicings';
import { createPlaybackStore } from '../../src/store/playbackStore';
import type { MidiOutput } from '../../src/types/midi';
import type { ChordCard, Song } from '../../src/types/song';
import { createFakeAudio } from '../audio.fake';
import { createFakeClock } from '../clock.fake';
import { BLUETOOTH_PORT, createFakeMidiOut, USB_PORT } from '../midi.fake';

export const USB_OUTPUT: MidiOutput = { ...USB_PORT, channel: 1, clockOut: true, enabled: true };
export const BLUETOOTH_OUTPUT: MidiOutput = { ...USB_OUTPUT, ...BLUETOOTH_PORT };

/** Playback over the fake clock, players and MIDI. `USB_OUTPUT` is active by default. */
export function createPlaybackHarness(initialRouting: Partial<MidiRouting> = {}) {
  const clock = createFakeClock();
  const audio = createFakeAudio(clock);
  const midiOut = createFakeMidiOut({ getTimeMs: clock.getTimeMs });
  const events: PlaybackEvent[] = [];
  const playback = createPlayback({ audio, midiOut, onEvent: (event) => events.push(event) });
  const store = createPlaybackStore(playback);
  let routing: MidiRouting = { ...DEFAULT_MIDI_ROUTING, outputs: [USB_OUTPUT] };

  function updateRouting(changes: Partial<MidiRouting>) {
    routing = { ...routing, ...changes };
    playback.setMidiRouting(routing);
  }

  function getMessages<Type extends MidiMessage['type']>(type: Type, outputId = USB_PORT.id) {
    return midiOut
      .getSentMessages()
      .filter(
        (message): message is MidiMessage & { type: Type } =>
          message.type === type && message.outputId === outputId,
      );
  }

  /** Rounded to microseconds. */
  function getPulseIntervalsMs() {
    const timesMs = getMessages('clock').map((pulse) => pulse.timestampMs);
    return timesMs.slice(1).map((timeMs, index) => Number((timeMs - timesMs[index]).toFixed(3)));
  }

  function getSoundingNotes() {
    return midiOut
      .getSoundingNotes()
      .map(({ note }) => note)
      .sort((left, right) => left - right);
  }

  [USB_PORT, BLUETOOTH_PORT].forEach(midiOut.connectOpenOutput);
  updateRouting(initialRouting);
  return {
    ...playback,
    clock,
    audio,
    midiOut,
    events,
    store,
    updateRouting,
    getMessages,
    getPulseIntervalsMs,
    getSoundingNotes,
  };
}

export type PlaybackHarness = ReturnType<typeof createPlaybackHarness>;

/** One bar of a close major triad per root, such as `c`. The root is also the card's ID. */
export function buildTriadCards(roots: string[]): ChordCard[] {
  return roots.map((root) => buildCard({ id: root, voicingId: `${root}-major-close` }));
}

export function buildPlayableSong(
  overrides: Partial<Song>,
  loopSectionId: string | null = null,
): PlayableSong {
  const song = buildSong(overrides);
  return {
    songId: 'song',
    title: song.name,
    arrangement: arrangeSong(song, FACTORY_VOICINGS_BY_ID),
    loopSectionId,
  };
}

/** A section with the ID `verse` and one 2-second bar per root. */
export function buildTriadSong(roots: string[], overrides: Partial<Song> = {}): PlayableSong {
  return buildPlayableSong({
    sections: [buildSection({ id: 'verse', cards: buildTriadCards(roots) })],
    ...overrides,
  });
}

/** Defaults to block chords on pads `c` and `em`, which share E and G, with a 2-second bar. */
export function buildPadConfiguration(overrides: Partial<PadConfiguration> = {}): PadConfiguration {
  return {
    pads: [
      { id: 'c', notes: [60, 64, 67] },
      { id: 'em', notes: [64, 67, 71] },
    ],
    strumFeel: getStrumFeel('block'),
    instrument: 'piano',
    tempo: 120,
    isSustainEnabled: false,
    ...overrides,
  };
}
