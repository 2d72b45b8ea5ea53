export interface StrumFeel {
  id: string;
  name: string;
  freeTier: boolean;
  /** Eight onset offsets, in playing order. */
  offsetsMs: number[];
  direction: 'block' | 'up' | 'down' | 'alt';
}

export const DRUM_VOICES = ['kick', 'snare', 'hat'] as const;
export type DrumVoice = (typeof DRUM_VOICES)[number];

export interface DrumPreset {
  id: string;
  name: string;
  freeTier: boolean;
  /** Time signatures that the pattern suits, such as `3/4`. */
  meters: string[];
  /** Sixteen sixteenth-note steps per voice. */
  steps: Record<DrumVoice, boolean[]>;
}
