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

export const QUALITY_DESCRIPTIONS: Record<Quality, string> = {
  major: 'Bright and settled',
  minor: 'Sad or serious',
  dominant7: 'Bluesy, wants to move on',
  major7: 'Dreamy and soft',
  minor7: 'Mellow and soulful',
  sus: 'Floating, neither happy nor sad',
  dim: 'Tense and dark',
  aug: 'Strange and unsettled',
  add: 'A plain chord with extra shimmer',
  other: 'Power chords and everything else',
};

export const COMPLEXITY_LABELS: Record<Complexity, string> = {
  1: 'Simple',
  2: 'Rich',
  3: 'Complex',
};

export const COMPLEXITY_DESCRIPTIONS: Record<Complexity, string> = {
  1: 'Plain chords that suit any song',
  2: 'An extra note for more colour',
  3: 'Lush, jazzy stacks of notes',
};

/** Returns the line under a voicing's name: "Dreamy · open". */
export function formatVoicingDescription(voicing: Pick<Voicing, 'mood' | 'spacing'>): string {
  return `${voicing.mood} · ${voicing.spacing}`;
}
