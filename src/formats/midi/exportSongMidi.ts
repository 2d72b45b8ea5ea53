import type { MidiEvent, MidiTrack } from './midiFile';
import { MICROSECONDS_PER_MINUTE } from './midiFileConstants';
import { writeMidiFile } from './writeMidiFile';
import { arrangeSong } from '../../music/arrangement/arrangeSong';
import { BASS_PROGRAM, DRUM_CHANNEL, INSTRUMENT_PROGRAMS } from '../../music/generalMidi';
import { getQuarterNoteTempo, getTicksPerBeat, TICKS_PER_QUARTER } from '../../music/timing';
import { type Arrangement, type Part, PARTS } from '../../types/arrangement';
import type { Song } from '../../types/song';
import type { VoicingsById } from '../../types/voicing';

const TRACK_NAMES: Record<Part, string> = { chords: 'Chords', bass: 'Bass', drums: 'Drums' };
const CHANNELS: Record<Part, number> = { chords: 1, bass: 2, drums: DRUM_CHANNEL };

/** A format 1 file that always has four tracks: tempo, chords, bass and drums. */
export function exportSongMidi(song: Song, voicingsById: VoicingsById): Uint8Array {
  const arrangement = arrangeSong(song, voicingsById);
  return writeMidiFile({
    format: 1,
    division: { ticksPerQuarter: TICKS_PER_QUARTER },
    tracks: [
      createTempoTrack(arrangement, song.name),
      ...PARTS.map((part) => createPartTrack(arrangement, part)),
    ],
  });
}

/** In format 1, the name of the first track is the name of the sequence. */
function createTempoTrack(arrangement: Arrangement, songName: string): MidiTrack {
  const quarterNoteTempo = getQuarterNoteTempo(arrangement);
  const microsecondsPerQuarter = Math.round(MICROSECONDS_PER_MINUTE / quarterNoteTempo);
  const events: MidiEvent[] = [
    { tick: 0, type: 'trackName', text: songName },
    { tick: 0, type: 'tempo', microsecondsPerQuarter },
    ...createTimeSignatures(arrangement),
  ];
  for (const { startTick, label } of arrangement.sections) {
    events.push({ tick: startTick, type: 'marker', text: label });
  }
  events.sort((first, second) => first.tick - second.tick);
  return { notes: [], events, endTick: arrangement.durationTicks };
}

/** A short bar gets its own time signature, which keeps later markers on bar lines. */
function createTimeSignatures(arrangement: Arrangement): MidiEvent[] {
  const { bars, timeSigNum, timeSigDen: denominator } = arrangement;
  if (bars.length === 0) {
    return [{ tick: 0, type: 'timeSignature', numerator: timeSigNum, denominator }];
  }
  return bars
    .filter((bar, barIndex) => bar.durationTicks !== bars[barIndex - 1]?.durationTicks)
    .map((bar) => ({
      tick: bar.startTick,
      type: 'timeSignature',
      numerator: bar.durationTicks / getTicksPerBeat(arrangement),
      denominator,
    }));
}

function createPartTrack(arrangement: Arrangement, part: Part): MidiTrack {
  const channel = CHANNELS[part];
  const events: MidiEvent[] = [{ tick: 0, type: 'trackName', text: TRACK_NAMES[part] }];
  if (part !== 'drums') {
    const program = part === 'bass' ? BASS_PROGRAM : INSTRUMENT_PROGRAMS[arrangement.instrument];
    events.push({ tick: 0, type: 'programChange', channel, program });
  }
  const notes = arrangement.parts[part].map(({ note, velocity, startTick, durationTicks }) => ({
    note,
    velocity,
    startTick,
    durationTicks,
    channel,
  }));
  return { notes, events, endTick: arrangement.durationTicks };
}
