import type { Complexity, Quality } from '../../types/voicing';

export interface ChordType {
  /** The part of a chord name after the root: `maj7` in `B♭maj7`. */
  suffix: string;
  quality: Quality;
  complexity: Complexity;
  mood: string;
}

type ChordFamily = [quality: Quality, complexity: Complexity, mood: string, suffixes: string[]];

/** Omits types that musicians read as an inversion of another chord, such as `m♯5`. */
const CHORD_FAMILIES: ChordFamily[] = [
  ['major', 1, 'Bright', ['']],
  ['minor', 1, 'Sad', ['m']],
  ['dominant7', 2, 'Bluesy', ['7']],
  ['dominant7', 3, 'Funky', ['9', '11', '13', '7add11']],
  ['dominant7', 3, 'Gritty', ['7♯9', '13♯9', '7♯9♯11', '7♯9♭13', '7♭9♯9']],
  ['dominant7', 3, 'Dramatic', ['7♭9', '13♭9', '7♭13', '9♭13', '7♭9♭13', '7♭9♯11']],
  ['dominant7', 3, 'Quirky', ['7♭5', '9♭5', '7♯11', '9♯11', '13♯11']],
  ['major7', 2, 'Dreamy', ['maj7']],
  ['major7', 3, 'Dreamy', ['maj9', 'maj11', 'maj13']],
  ['major7', 3, 'Magical', ['maj7♯11', 'maj9♯11', 'maj13♯11', 'maj7♭5']],
  ['minor7', 2, 'Mellow', ['m7']],
  ['minor7', 3, 'Mellow', ['m9']],
  ['minor7', 3, 'Soulful', ['m11', 'm13', 'm7add11']],
  ['minor7', 3, 'Dark', ['m7♭9']],
  ['sus', 1, 'Floating', ['sus4']],
  ['sus', 1, 'Airy', ['sus2']],
  ['sus', 2, 'Floating', ['7sus4', 'maj7sus4', 'sus4add9']],
  ['sus', 3, 'Soulful', ['9sus4', '13sus4', 'maj9sus4']],
  ['sus', 3, 'Dark', ['7sus4♭9']],
  ['dim', 1, 'Tense', ['dim']],
  ['dim', 2, 'Tense', ['dim7']],
  ['dim', 2, 'Dark', ['m7♭5']],
  ['dim', 3, 'Dark', ['m9♭5', 'm11♭5', 'dimMaj7']],
  ['aug', 1, 'Eerie', ['aug']],
  ['aug', 2, 'Eerie', ['7♯5', 'maj7♯5']],
  ['aug', 3, 'Eerie', ['9♯5', 'maj9♯5', '7♯5♯9', '7♯5♭9']],
  ['add', 2, 'Shimmering', ['add9', 'add4']],
  ['add', 2, 'Wistful', ['madd9', 'madd4']],
  ['add', 2, 'Sweet', ['6']],
  ['add', 3, 'Sweet', ['6add9']],
  ['add', 2, 'Smoky', ['m6']],
  ['add', 3, 'Smoky', ['m6add9']],
  ['other', 1, 'Bold', ['5']],
  ['other', 2, 'Mysterious', ['mMaj7']],
  ['other', 3, 'Mysterious', ['mMaj9']],
];

export const CHORD_TYPES_BY_SUFFIX: ReadonlyMap<string, ChordType> = new Map(
  CHORD_FAMILIES.flatMap(([quality, complexity, mood, suffixes]) =>
    suffixes.map((suffix) => [suffix, { suffix, quality, complexity, mood }] as const),
  ),
);

export const CHORD_MOODS: readonly string[] = CHORD_FAMILIES.map(([, , mood]) => mood);
