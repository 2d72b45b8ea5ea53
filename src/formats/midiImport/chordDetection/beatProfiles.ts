import { type BeatGrid, getBeatPosition } from './beatGrid';
import type { HarmonyPart } from './harmonyParts';
import { SEMITONES_PER_OCTAVE } from '../../../music/notes';
import type { IntegerRange } from '../../../types/limits';
import { clampToRange, listIndexes } from '../../../utils/numbers';

const STEPS_PER_BEAT = 4;
/** Only the first 16 beats of a note are scored, which bounds the work for one note. */
const NOTE_STEPS_RANGE: IntegerRange = { min: 1, max: 16 * STEPS_PER_BEAT };
/** The lowest sounding note counts fully as a bass note up to C3, and not at all from C5. */
const FULL_BASS_NOTE = 48;
const NO_BASS_NOTE = 72;

/** What sounds during one beat. Both arrays hold a value from 0 to 1 for each pitch class. */
export interface BeatProfile {
  /** The fraction of the beat for which the pitch class sounds, times the weight of its part. */
  chroma: number[];
  /** The fraction of the beat for which the pitch class is the bass note. */
  bass: number[];
}

/** The notes quantized to steps. */
interface PianoRoll {
  /** The highest weight of a part that sounds a pitch class, at `step * 12 + pitchClass`. */
  weights: Float32Array;
  lowestNotes: Uint8Array;
}

export function createBeatProfiles(parts: readonly HarmonyPart[], grid: BeatGrid): BeatProfile[] {
  const stepCount = grid.beatTicks.length * STEPS_PER_BEAT;
  const pianoRoll = {
    weights: new Float32Array(stepCount * SEMITONES_PER_OCTAVE),
    lowestNotes: new Uint8Array(stepCount).fill(NO_BASS_NOTE),
  };
  for (const part of parts) addPart(pianoRoll, part, grid);
  return listIndexes(grid.beatTicks.length).map((beatIndex) =>
    createBeatProfile(pianoRoll, beatIndex),
  );
}

function addPart({ weights, lowestNotes }: PianoRoll, part: HarmonyPart, grid: BeatGrid): void {
  const ticksPerStep = grid.ticksPerBeat / STEPS_PER_BEAT;
  for (const { note, startTick, durationTicks } of part.notes) {
    const stepPosition = getBeatPosition(grid, startTick) * STEPS_PER_BEAT;
    const startStep = Math.max(0, Math.round(stepPosition));
    const stepCount = Math.round(stepPosition + durationTicks / ticksPerStep) - startStep;
    const endStep = Math.min(
      startStep + clampToRange(stepCount, NOTE_STEPS_RANGE),
      lowestNotes.length,
    );

    for (let step = startStep; step < endStep; step++) {
      const index = step * SEMITONES_PER_OCTAVE + (note % SEMITONES_PER_OCTAVE);
      if (part.weight > weights[index]) weights[index] = part.weight;
      if (note < lowestNotes[step]) lowestNotes[step] = note;
    }
  }
}

function createBeatProfile({ weights, lowestNotes }: PianoRoll, beatIndex: number): BeatProfile {
  const chroma = createPitchClassVector();
  const bass = createPitchClassVector();
  const startStep = beatIndex * STEPS_PER_BEAT;
  for (let step = startStep; step < startStep + STEPS_PER_BEAT; step++) {
    for (let pitchClass = 0; pitchClass < SEMITONES_PER_OCTAVE; pitchClass++) {
      chroma[pitchClass] += weights[step * SEMITONES_PER_OCTAVE + pitchClass] / STEPS_PER_BEAT;
    }
    const lowestNote = lowestNotes[step];
    const bassWeight = Math.min(1, (NO_BASS_NOTE - lowestNote) / (NO_BASS_NOTE - FULL_BASS_NOTE));
    bass[lowestNote % SEMITONES_PER_OCTAVE] += bassWeight / STEPS_PER_BEAT;
  }
  return { chroma, bass };
}

export function createPitchClassVector(): number[] {
  return new Array<number>(SEMITONES_PER_OCTAVE).fill(0);
}
