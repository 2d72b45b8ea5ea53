import { getPitchClass, isBlackKey, SEMITONES_PER_OCTAVE } from '../../music/notes';

/** In white-key widths, measured from the left edge of note 0. */
interface KeyBounds {
  left: number;
  width: number;
}

const WHITE_KEYS_PER_OCTAVE = 7;
const BLACK_KEY_WIDTH = 0.64;
/** The number of white keys below each pitch class within its octave. */
const WHITE_KEY_OFFSETS = [0, 1, 1, 2, 2, 3, 4, 4, 5, 5, 6, 6];

export function getKeyBounds(note: number): KeyBounds {
  const octaveIndex = Math.floor(note / SEMITONES_PER_OCTAVE);
  const offset = octaveIndex * WHITE_KEYS_PER_OCTAVE + WHITE_KEY_OFFSETS[getPitchClass(note)];
  return isBlackKey(note)
    ? { left: offset - BLACK_KEY_WIDTH / 2, width: BLACK_KEY_WIDTH }
    : { left: offset, width: 1 };
}
