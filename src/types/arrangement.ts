import type { Instrument, Meter } from './song';

export const PARTS = ['chords', 'bass', 'drums'] as const;
export type Part = (typeof PARTS)[number];

/** Integer ticks at 480 PPQ. */
export interface TickRange {
  startTick: number;
  durationTicks: number;
}

export interface NoteEvent extends TickRange {
  note: number;
  velocity: number;
}

export interface SectionRange extends TickRange {
  sectionId: string;
  label: string;
}

export interface CardRange extends TickRange {
  sectionId: string;
  cardId: string;
}

/** The single input of audio rendering, live MIDI and MIDI export. Arrays ascend by `startTick`. */
export interface Arrangement extends Meter {
  tempo: number;
  instrument: Instrument;
  durationTicks: number;
  parts: Record<Part, NoteEvent[]>;
  /** Contiguous from tick 0. The last bar of a section can be shorter than the meter. */
  bars: TickRange[];
  /** Excludes sections without cards. */
  sections: SectionRange[];
  cards: CardRange[];
}

/** One note of a strummed chord, timed from the chord's onset. */
export interface StrumNote {
  note: number;
  offsetMs: number;
}
