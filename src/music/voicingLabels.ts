import type { Complexity, Quality, Voicing } from '../types/voicing';

export const QUALITY_LABELS: Record<Quality, string> = {
  major: 'Major',
  minor: 'Minor',
  dominant7: 'Dominant 7',
  major7: 'Major 7',
  minor7: 'Minor 7',
  sus: 'Sus',
  dim: 'Dim',
  aug: 'Aug',
  add: 'Add',
  other: 'Other',
};

export const COMPLEXITY_LABELS: Record<Complexity, string> = {
  1: 'Simple',
  2: 'Rich',
  3: 'Complex',
};

/** Returns the line under a voicing's name: "Dreamy · open". */
export function formatVoicingDescription(voicing: Pick<Voicing, 'mood' | 'spacing'>): string {
  return `${voicing.mood} · ${voicing.spacing}`;
}
