export const INSTRUMENTS = ['piano', 'electricPiano', 'guitar'] as const;
export type Instrument = (typeof INSTRUMENTS)[number];

export const SECTION_KINDS = ['A', 'B', 'Chorus', 'Bridge'] as const;
export type SectionKind = (typeof SECTION_KINDS)[number];

export const FEEL_MODES = ['Strum', 'Comping', 'Arp', 'Gate'] as const;
export type FeelMode = (typeof FEEL_MODES)[number];

export const BASS_PATTERNS = ['root', 'rootFifth', 'walk'] as const;
export type BassPattern = (typeof BASS_PATTERNS)[number];

export interface Meter {
  timeSigNum: number;
  timeSigDen: 4 | 8;
}

/** The stored `sectionId` and `order` follow from the card's index in `Section.cards`. */
export interface ChordCard {
  id: string;
  /** Null for a rest. */
  voicingId: string | null;
  beats: number;
  feelMode: FeelMode;
  strumFeelId: string;
  velocity: number;
}

/** The stored `songId` and `order` follow from the section's index in `Song.sections`. */
export interface Section {
  id: string;
  kind: SectionKind;
  label: string;
  lyrics: string;
  drumPresetId: string | null;
  bassEnabled: boolean;
  bassPattern: BassPattern;
  cards: ChordCard[];
}

export interface Song extends Meter {
  id: string;
  name: string;
  /** Beats per minute, where a beat is one `timeSigDen` note. */
  tempo: number;
  instrument: Instrument;
  createdAt: string;
  updatedAt: string;
  sections: Section[];
}

export interface SongSummary {
  id: string;
  name: string;
  sectionCount: number;
  updatedAt: string;
}
