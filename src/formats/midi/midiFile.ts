import type { NoteEvent } from '../../types/arrangement';

// Ticks are absolute integers from the start of the track. Channels are 1-16.

/** A note-on paired with its note-off. */
export interface MidiNote extends NoteEvent {
  channel: number;
}

export type MidiEvent = { tick: number } & (
  | { type: 'trackName' | 'marker'; text: string }
  | { type: 'tempo'; microsecondsPerQuarter: number }
  | { type: 'timeSignature'; numerator: number; denominator: number }
  | { type: 'programChange'; channel: number; program: number }
  | { type: 'sustainPedal'; channel: number; isDown: boolean }
);

export interface MidiTrack {
  /** Ascending by `startTick`. */
  notes: MidiNote[];
  /** Ascending by `tick`. */
  events: MidiEvent[];
  /** Tick of End of Track. No note or event ends after it. */
  endTick: number;
}

export type MidiDivision =
  { ticksPerQuarter: number } | { framesPerSecond: number; ticksPerFrame: number };

/** The parts of a Standard MIDI File that the app uses. */
export interface MidiFile {
  format: 0 | 1 | 2;
  division: MidiDivision;
  tracks: MidiTrack[];
}
