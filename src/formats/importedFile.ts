import type { Meter } from '../types/song';

export type ImportMode = 'groupOnsets' | 'detectChords';

export interface ImportedChord {
  name: string;
  /** 1-8 distinct MIDI note numbers in ascending order. */
  notes: number[];
}

export interface ImportedCard extends ImportedChord {
  root: number;
  beats: number;
  velocity: number;
  /** Where the card starts in the imported file, in that file's ticks. */
  sourceTick: number;
}

type CountedAdjustmentType =
  /** Counts notes on channel 10. */
  | 'drumNotesSkipped'
  | 'tempoChangesIgnored'
  | 'meterChangesIgnored'
  /** Counts chords that were longer than one card can be. */
  | 'longChordsSplit'
  /** Counts chords that round to no beats and were given one. */
  | 'shortChordsLengthened'
  /** Counts chords that had more notes than a voicing holds. */
  | 'largeChordsReduced'
  | 'outOfRangeNotesDropped'
  | 'emptyEntriesSkipped'
  | 'duplicateEntriesSkipped'
  | 'missingNamesDetected'
  | 'longNamesShortened';

/** One way in which the result differs from the file, for the summary shown after an import. */
export type ImportAdjustment =
  | { type: 'tempoDefaulted'; tempo: number }
  /** Both tempos count the song's beats. */
  | { type: 'tempoClamped'; sourceTempo: number; tempo: number }
  /** Meters are formatted, such as `12/8`. */
  | { type: 'meterDefaulted'; meter: string }
  | { type: 'meterConverted'; sourceMeter: string; meter: string }
  | { type: CountedAdjustmentType; count: number };

export interface ImportedSong extends Meter {
  kind: 'song';
  name: string;
  tempo: number;
  cards: ImportedCard[];
  adjustments: ImportAdjustment[];
}

export interface ImportedPreset {
  kind: 'preset';
  chords: ImportedChord[];
  adjustments: ImportAdjustment[];
}

export type ImportedFile = ImportedSong | ImportedPreset;

/** Returns no adjustment when `count` is 0. */
export function listCountedAdjustment(
  type: CountedAdjustmentType,
  count: number,
): ImportAdjustment[] {
  return count > 0 ? [{ type, count }] : [];
}
