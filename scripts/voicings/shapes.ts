// Songs and pads store voicing IDs, so a released shape keeps its `id` and its notes.

export interface KeyboardShape {
  id: string;
  /** A suffix from src/music/chords/chordTypes.ts. */
  suffix: string;
  /** Ascending semitones above the root. An inversion starts above 0. */
  intervals: number[];
}

export interface GuitarShape {
  id: string;
  root: number;
  suffix: string;
  /** One fret per string from low E to high E; `x` is a muted string. */
  frets: string;
}

/** In the order that Chord Factory lists them on each root. */
export const KEYBOARD_SHAPES: KeyboardShape[] = [
  // One of each common sound comes first.
  { id: 'major-close', suffix: '', intervals: [0, 4, 7] },
  { id: 'minor-close', suffix: 'm', intervals: [0, 3, 7] },
  { id: 'major7-open', suffix: 'maj7', intervals: [0, 7, 16, 23] },
  { id: 'add9-wide', suffix: 'add9', intervals: [0, 7, 16, 26] },
  { id: 'sus4-close', suffix: 'sus4', intervals: [0, 5, 7] },
  { id: 'minor9-wide', suffix: 'm9', intervals: [0, 10, 15, 19, 26] },
  { id: 'dominant7-open', suffix: '7', intervals: [0, 10, 16, 19] },
  { id: 'minor7-open', suffix: 'm7', intervals: [0, 10, 15, 19] },

  // Spread and inverted triads
  { id: 'major-open', suffix: '', intervals: [0, 7, 16] },
  { id: 'major-wide', suffix: '', intervals: [0, 7, 16, 19, 24] },
  { id: 'major-first-inversion', suffix: '', intervals: [4, 7, 12] },
  { id: 'major-second-inversion', suffix: '', intervals: [7, 12, 16] },
  { id: 'minor-open', suffix: 'm', intervals: [0, 7, 15] },
  { id: 'minor-wide', suffix: 'm', intervals: [0, 7, 15, 19, 24] },
  { id: 'minor-first-inversion', suffix: 'm', intervals: [3, 7, 12] },
  { id: 'minor-second-inversion', suffix: 'm', intervals: [7, 12, 15] },

  // Sevenths
  { id: 'major7-close', suffix: 'maj7', intervals: [0, 4, 7, 11] },
  { id: 'major7-second-inversion', suffix: 'maj7', intervals: [7, 11, 12, 16] },
  { id: 'minor7-close', suffix: 'm7', intervals: [0, 3, 7, 10] },
  { id: 'minor7-second-inversion', suffix: 'm7', intervals: [7, 10, 12, 15] },
  { id: 'dominant7-close', suffix: '7', intervals: [0, 4, 7, 10] },
  { id: 'dominant7-first-inversion', suffix: '7', intervals: [4, 7, 10, 12] },
  { id: 'dominant7-drop2', suffix: '7', intervals: [7, 12, 16, 22] },

  // Suspensions and added notes
  { id: 'sus2-open', suffix: 'sus2', intervals: [0, 7, 14, 19] },
  { id: '7sus4-open', suffix: '7sus4', intervals: [0, 7, 10, 17] },
  { id: 'add9-close', suffix: 'add9', intervals: [0, 2, 4, 7] },
  { id: 'minor-add9-open', suffix: 'madd9', intervals: [0, 7, 14, 15, 19] },
  { id: 'major6-drop2', suffix: '6', intervals: [0, 7, 9, 16] },
  { id: 'minor6-open', suffix: 'm6', intervals: [0, 9, 15, 19] },
  { id: '6add9-open', suffix: '6add9', intervals: [0, 9, 14, 16, 19] },
  { id: 'power-open', suffix: '5', intervals: [0, 7, 12, 19] },

  // Extensions
  { id: 'major9-wide', suffix: 'maj9', intervals: [0, 11, 16, 19, 26] },
  { id: 'major7-sharp11-wide', suffix: 'maj7♯11', intervals: [0, 7, 16, 23, 30] },
  { id: 'minor11-wide', suffix: 'm11', intervals: [0, 7, 14, 15, 22, 29] },
  { id: 'dominant9-open', suffix: '9', intervals: [0, 10, 14, 16, 19] },
  { id: 'dominant13-wide', suffix: '13', intervals: [0, 7, 10, 16, 21, 26] },
  { id: '9sus4-open', suffix: '9sus4', intervals: [0, 10, 14, 17, 19] },

  // Diminished, augmented and altered chords
  { id: 'dim-close', suffix: 'dim', intervals: [0, 3, 6] },
  { id: 'dim7-open', suffix: 'dim7', intervals: [0, 9, 15, 18] },
  { id: 'minor7-flat5-drop2', suffix: 'm7♭5', intervals: [0, 6, 10, 15] },
  { id: 'aug-close', suffix: 'aug', intervals: [0, 4, 8] },
  { id: 'dominant7-flat9-open', suffix: '7♭9', intervals: [0, 10, 13, 16, 19] },
  { id: 'dominant7-sharp9-wide', suffix: '7♯9', intervals: [0, 7, 16, 22, 27] },
  { id: 'minor-major7-open', suffix: 'mMaj7', intervals: [0, 7, 15, 23] },
];

/** G and E7 mute the A string, whose B2 would break the minimum interval between low notes. */
export const GUITAR_SHAPES: GuitarShape[] = [
  { id: 'major-guitar', root: 0, suffix: '', frets: 'x32010' },
  { id: 'major-guitar', root: 2, suffix: '', frets: 'xx0232' },
  { id: 'minor-guitar', root: 2, suffix: 'm', frets: 'xx0231' },
  { id: 'major-guitar', root: 4, suffix: '', frets: '022100' },
  { id: 'minor-guitar', root: 4, suffix: 'm', frets: '022000' },
  { id: 'dominant7-guitar', root: 4, suffix: '7', frets: '0x0100' },
  { id: 'major-guitar', root: 7, suffix: '', frets: '3x0003' },
  { id: 'major-guitar', root: 9, suffix: '', frets: 'x02220' },
  { id: 'minor-guitar', root: 9, suffix: 'm', frets: 'x02210' },
  { id: 'dominant7-guitar', root: 9, suffix: '7', frets: 'x02020' },
];
