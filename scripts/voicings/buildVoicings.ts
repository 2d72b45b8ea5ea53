import { GUITAR_SHAPES, type GuitarShape, KEYBOARD_SHAPES, type KeyboardShape } from './shapes';
import { describeChord } from '../../src/music/chords/analyzeNotes';
import { CHORD_TYPES_BY_SUFFIX } from '../../src/music/chords/chordTypes';
import {
  findOctaveFrom,
  getPitchClassName,
  MIN_CLOSE_BASS_NOTE,
  PITCH_CLASSES,
  SEMITONES_PER_OCTAVE,
} from '../../src/music/notes';
import type { Voicing } from '../../src/types/voicing';

const CREATED_AT = '2027-01-01T00:00:00.000Z';
const FREE_SHAPE_IDS = ['major-close', 'minor-close'];
const OPEN_STRING_NOTES = [40, 45, 50, 55, 59, 64];

/** G2. The lowest note of a shape wider than an octave lies in the octave from this note. */
const MIN_SPREAD_BASS_NOTE = 43;

function getRootSlug(root: number): string {
  return getPitchClassName(root).toLowerCase().replace('♯', '-sharp').replace('♭', '-flat');
}

function buildVoicing(shape: KeyboardShape | GuitarShape, root: number, notes: number[]): Voicing {
  const type = CHORD_TYPES_BY_SUFFIX.get(shape.suffix);
  if (!type) throw new Error(`Shape "${shape.id}" has unknown suffix "${shape.suffix}"`);
  return {
    id: `${getRootSlug(root)}-${shape.id}`,
    ...describeChord({ root, type }, notes),
    freeTier: FREE_SHAPE_IDS.includes(shape.id),
    notes,
    isFactory: true,
    createdAt: CREATED_AT,
  };
}

function buildKeyboardVoicing(shape: KeyboardShape, root: number): Voicing {
  const bassInterval = shape.intervals[0];
  const bassOffsets = shape.intervals.map((interval) => interval - bassInterval);
  const isClose = Math.max(...bassOffsets) <= SEMITONES_PER_OCTAVE;
  const minBassNote = isClose ? MIN_CLOSE_BASS_NOTE : MIN_SPREAD_BASS_NOTE;
  const bassNote = findOctaveFrom(minBassNote, root + bassInterval);
  const notes = bassOffsets.map((offset) => bassNote + offset);
  return buildVoicing(shape, root, notes);
}

function buildGuitarVoicing(shape: GuitarShape): Voicing {
  const notes = Array.from(shape.frets).flatMap((fret, stringIndex) =>
    fret === 'x' ? [] : [OPEN_STRING_NOTES[stringIndex] + Number(fret)],
  );
  return { ...buildVoicing(shape, shape.root, notes), spacing: 'guitar' };
}

export function buildVoicings(): Voicing[] {
  return PITCH_CLASSES.flatMap((root) => [
    ...KEYBOARD_SHAPES.map((shape) => buildKeyboardVoicing(shape, root)),
    ...GUITAR_SHAPES.filter((shape) => shape.root === root).map(buildGuitarVoicing),
  ]);
}
