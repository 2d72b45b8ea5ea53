import * as fc from 'fast-check';

import { FACTORY_VOICINGS } from '../../../seed/factoryVoicings';
import { MIDI_NOTE_RANGE } from '../../../types/limits';
import { BASS_PATTERNS } from '../../../types/song';
import { isMidiNote, normalizeNotes } from '../../notes';
import { getBassLine } from '../bassLines';

function buildVoicing(notes: number[], root = notes[0] % 12) {
  return { ...FACTORY_VOICINGS[0], notes, root };
}

const C_MAJOR = buildVoicing([60, 64, 67]);
const D_MINOR = buildVoicing([62, 65, 69]);
const G_MAJOR = buildVoicing([55, 59, 62]);

const voicingArbitrary = fc
  .array(fc.integer(MIDI_NOTE_RANGE), { minLength: 1, maxLength: 8 })
  .map((notes) => buildVoicing(normalizeNotes(notes)));
const hitCountArbitrary = fc.integer({ min: 2, max: 16 });

describe('root', () => {
  it('repeats the lowest note minus 12', () => {
    expect(getBassLine('root', buildVoicing([64, 67, 72], 0), null, 2)).toEqual([52, 52]);
  });

  it('plays the lowest note itself when it is below 12', () => {
    expect(getBassLine('root', buildVoicing([11, 30]), null, 1)).toEqual([11]);
  });
});

describe('rootFifth', () => {
  it.each([
    ['the perfect fifth of C', [60, 64, 67], [48, 55, 48]],
    ['the diminished fifth of Cdim', [60, 63, 66], [48, 54, 48]],
    ['the augmented fifth of Caug', [60, 64, 68], [48, 56, 48]],
    ['the fifth of Cmaj7♯11, not its ♯11', [48, 55, 64, 71, 78], [36, 43, 36]],
    ['the fifth of the root of C/E', [64, 67, 72], [52, 55, 52]],
    ['the octave when the fifth is the bass note', [55, 60, 64], [43, 55, 43]],
    ['the octave when the fifth is missing', [60, 64, 70], [48, 60, 48]],
  ])('alternates with %s', (_description, notes, expectedLine) => {
    expect(getBassLine('rootFifth', buildVoicing(notes, 0), null, 3)).toEqual(expectedLine);
  });
});

describe('walk', () => {
  it('ascends C E G E into D', () => {
    expect(getBassLine('walk', C_MAJOR, D_MINOR, 4)).toEqual([48, 52, 55, 52]);
  });

  it('descends C G E F♯ into G', () => {
    expect(getBassLine('walk', C_MAJOR, G_MAJOR, 4)).toEqual([48, 43, 40, 42]);
  });

  it('stays on chord tones when no chord follows', () => {
    expect(getBassLine('walk', C_MAJOR, null, 7)).toEqual([48, 52, 55, 60, 55, 52, 48]);
  });

  it('plays the bass note on a card with one hit', () => {
    expect(getBassLine('walk', C_MAJOR, G_MAJOR, 1)).toEqual([48]);
  });

  it('ends 1-2 semitones from the next bass note', () => {
    fc.assert(
      fc.property(
        voicingArbitrary,
        voicingArbitrary,
        hitCountArbitrary,
        (voicing, nextVoicing, hitCount) => {
          const lastNote = getBassLine('walk', voicing, nextVoicing, hitCount)[hitCount - 1];
          const [nextBassNote] = getBassLine('root', nextVoicing, null, 1);
          expect([1, 2]).toContain(Math.abs(lastNote - nextBassNote));
        },
      ),
    );
  });
});

it.each(BASS_PATTERNS)('%s stays within 0-127 for any notes', (pattern) => {
  fc.assert(
    fc.property(
      voicingArbitrary,
      voicingArbitrary,
      hitCountArbitrary,
      (voicing, nextVoicing, hitCount) =>
        getBassLine(pattern, voicing, nextVoicing, hitCount).every(isMidiNote),
    ),
  );
});
