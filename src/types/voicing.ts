export const QUALITIES = [
  'major',
  'minor',
  'dominant7',
  'major7',
  'minor7',
  'sus',
  'dim',
  'aug',
  'add',
  'other',
] as const;
export type Quality = (typeof QUALITIES)[number];

export const COMPLEXITIES = [1, 2, 3] as const;
export type Complexity = (typeof COMPLEXITIES)[number];

export type Direction = 'up' | 'down';

export interface Voicing {
  id: string;
  name: string;
  /** Pitch class, 0-11, where C is 0. */
  root: number;
  quality: Quality;
  complexity: Complexity;
  /** 1-8 distinct MIDI note numbers in ascending order. */
  notes: number[];
  mood: string;
  spacing: string;
  isFactory: boolean;
  freeTier: boolean;
  createdAt: string;
}

export type VoicingsById = ReadonlyMap<string, Voicing>;
