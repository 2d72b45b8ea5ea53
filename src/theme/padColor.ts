import { getChordColor } from './chordColors';

/** A pad keeps a colour that the user chose, and otherwise takes the colour of its new chord. */
export function getReplacementPadColor(
  padColor: string,
  previousRoot: number,
  nextRoot: number,
): string {
  return padColor === getChordColor(previousRoot) ? getChordColor(nextRoot) : padColor;
}
