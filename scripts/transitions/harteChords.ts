import { Note } from 'tonal';

import type { Triad } from '../../src/music/prediction/triads';
import type { Voicing } from '../../src/types/voicing';

/** Root, shorthand, added degrees and bass degree, as in `Ab:min7(11)/b3`. */
const SYMBOL_PATTERN = /^([^:]+):([^(/]+)(?:\((.+)\))?(?:\/(.+))?$/;
const MAJOR_SHORTHAND_PATTERN = /^(maj|7|9|11|13)/;
const MAJOR_SCALE_SEMITONES = [0, 2, 4, 5, 7, 9, 11];

const SEMITONES_BY_SHORTHAND: Record<string, number[]> = {
  1: [0],
  5: [0, 7],
  7: [0, 4, 7, 10],
  9: [0, 4, 7, 10, 14],
  11: [0, 7, 10, 14, 17],
  13: [0, 4, 10, 21],
  aug: [0, 4, 8],
  dim: [0, 3, 6],
  dim7: [0, 3, 6, 9],
  hdim7: [0, 3, 6, 10],
  maj: [0, 4, 7],
  maj6: [0, 4, 7, 9],
  maj7: [0, 4, 7, 11],
  maj9: [0, 4, 7, 11, 14],
  maj13: [0, 4, 7, 11, 21],
  min: [0, 3, 7],
  min6: [0, 3, 7, 9],
  min7: [0, 3, 7, 10],
  min9: [0, 3, 7, 10, 14],
  min11: [0, 3, 7, 10, 17],
  min13: [0, 3, 7, 10, 21],
  minmaj7: [0, 3, 7, 11],
  sus2: [0, 2, 7],
  sus4: [0, 5, 7],
};

export interface CorpusChord extends Pick<Voicing, 'root' | 'notes'> {
  /** Null unless the chord is major or minor. */
  triad: Triad | null;
}

/** Converts a scale degree such as `b3` or `#11` to semitones within the octave. */
function parseDegree(degree: string): number {
  const stepIndex = Number(degree.replace(/[b#]/g, '')) - 1;
  const alteration = degree.split('#').length - degree.split('b').length;
  return MAJOR_SCALE_SEMITONES[stepIndex % MAJOR_SCALE_SEMITONES.length] + alteration;
}

function reduceToTriad(root: number, shorthand: string): Triad | null {
  if (shorthand.startsWith('min')) return { root, quality: 'minor' };
  return MAJOR_SHORTHAND_PATTERN.test(shorthand) ? { root, quality: 'major' } : null;
}

/** The first of the returned `notes` is the bass. */
export function parseHarteChord(symbol: string): CorpusChord {
  const match = SYMBOL_PATTERN.exec(symbol);
  if (!match) throw new Error(`symbol "${symbol}" is not a Harte chord symbol`);
  const [, rootName, shorthand, addedDegrees = '1', bassDegree = '1'] = match;
  const root = Note.chroma(rootName);
  const intervals = [
    parseDegree(bassDegree),
    ...SEMITONES_BY_SHORTHAND[shorthand],
    ...addedDegrees.split(',').map(parseDegree),
  ];
  return {
    root,
    notes: intervals.map((interval) => root + interval),
    triad: reduceToTriad(root, shorthand),
  };
}
