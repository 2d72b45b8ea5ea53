import type { BassPattern } from '../../types/song';
import type { Voicing } from '../../types/voicing';
import { findOctaveFrom, getPitchClass, isMidiNote, SEMITONES_PER_OCTAVE } from '../notes';

const DIMINISHED_FIFTH_SEMITONES = 6;
const PERFECT_FIFTH_SEMITONES = 7;
const AUGMENTED_FIFTH_SEMITONES = 8;
/** In order of precedence: beside a perfect fifth, the other two are a ♯11 and a ♭13. */
const FIFTH_INTERVALS = [
  PERFECT_FIFTH_SEMITONES,
  DIMINISHED_FIFTH_SEMITONES,
  AUGMENTED_FIFTH_SEMITONES,
];
/** E1, the lowest note of a four-string bass. */
const MIN_DESCENDING_WALK_NOTE = 28;

/** Returns one note per hit. `nextVoicing` is null before a rest and at the end of the song. */
export function getBassLine(
  pattern: BassPattern,
  voicing: Voicing,
  nextVoicing: Voicing | null,
  hitCount: number,
): number[] {
  switch (pattern) {
    case 'root':
      return repeatNotes([getBassNote(voicing)], hitCount);
    case 'rootFifth':
      return repeatNotes([getBassNote(voicing), getFifthOrOctave(voicing)], hitCount);
    case 'walk':
      return getWalkingLine(voicing, nextVoicing, hitCount);
  }
}

function getBassNote({ notes }: Voicing): number {
  const lowestNote = notes[0];
  return lowestNote < SEMITONES_PER_OCTAVE ? lowestNote : lowestNote - SEMITONES_PER_OCTAVE;
}

function repeatNotes(cycle: readonly number[], noteCount: number): number[] {
  const notes: number[] = [];
  for (let index = 0; index < noteCount; index += 1) notes.push(cycle[index % cycle.length]);
  return notes;
}

function getFifthOrOctave(voicing: Voicing): number {
  const bassNote = getBassNote(voicing);
  const pitchClasses = voicing.notes.map(getPitchClass);
  const fifths = FIFTH_INTERVALS.map((interval) => getPitchClass(voicing.root + interval));
  const fifth = fifths.find((pitchClass) => pitchClasses.includes(pitchClass));
  const bassPitchClass = getPitchClass(bassNote);
  if (fifth === undefined || fifth === bassPitchClass) return bassNote + SEMITONES_PER_OCTAVE;
  return findOctaveFrom(bassNote, fifth);
}

/** Moves through the chord tones toward the next bass note, then steps into it. */
function getWalkingLine(voicing: Voicing, nextVoicing: Voicing | null, hitCount: number): number[] {
  const bassNote = getBassNote(voicing);
  const targetNote = getBassNote(nextVoicing ?? voicing);
  const pitchClasses = voicing.notes.map(getPitchClass);
  const canDescend = bassNote - SEMITONES_PER_OCTAVE >= MIN_DESCENDING_WALK_NOTE;
  const direction = targetNote < bassNote && canDescend ? -1 : 1;

  const line = repeatNotes(getChordToneCycle(bassNote, pitchClasses, direction), hitCount);
  if (nextVoicing && hitCount > 1) {
    line[hitCount - 1] = getApproachNote(line[hitCount - 2], targetNote, pitchClasses);
  }
  return line;
}

/** The chord tones from `bassNote` to its octave and back, such as C E G C G E. */
function getChordToneCycle(
  bassNote: number,
  pitchClasses: readonly number[],
  direction: 1 | -1,
): number[] {
  const chordTones: number[] = [];
  for (let interval = 0; interval <= SEMITONES_PER_OCTAVE; interval += 1) {
    const note = bassNote + interval * direction;
    if (pitchClasses.includes(getPitchClass(note))) chordTones.push(note);
  }
  return chordTones.concat(chordTones.slice(1, -1).reverse());
}

/**
 * Returns a note 1-2 semitones from `targetNote` that differs from `previousNote`: a chord tone
 * where there is one, else the chromatic neighbour on the side of `previousNote`.
 */
function getApproachNote(
  previousNote: number,
  targetNote: number,
  pitchClasses: readonly number[],
): number {
  const sign = previousNote > targetNote ? 1 : -1;
  const candidates = [sign, -sign, 2 * sign, -2 * sign]
    .map((interval) => targetNote + interval)
    .filter((note) => note !== previousNote && isMidiNote(note));
  return candidates.find((note) => pitchClasses.includes(getPitchClass(note))) ?? candidates[0];
}
