import { getPitchClass } from '../notes';

/** A bit mask in which bit n stands for pitch class n. */
export type PitchClassSet = number;

export function getPitchClassSet(notes: readonly number[]): PitchClassSet {
  return notes.reduce((set, note) => set | (1 << getPitchClass(note)), 0);
}

export function hasPitchClass(set: PitchClassSet, note: number): boolean {
  return (set & (1 << getPitchClass(note))) !== 0;
}

export function isPitchClassSubset(subset: PitchClassSet, superset: PitchClassSet): boolean {
  return (subset & superset) === subset;
}
