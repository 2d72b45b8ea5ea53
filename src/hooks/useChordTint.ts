import { useTheme } from './useTheme';
import { type ChordTint, getChordTint } from '../theme/chordColors';

export function useChordTint(chordColor: string): ChordTint {
  return getChordTint(chordColor, useTheme());
}
