import * as fc from 'fast-check';

import { buildSongWithChords, formatVoicings } from '../../../../test/support/chordSymbols';
import { songArbitrary } from '../../../../test/support/songArbitrary';
import { FACTORY_VOICINGS, FACTORY_VOICINGS_BY_ID } from '../../../seed/factoryVoicings';
import type { Song } from '../../../types/song';
import type { Voicing } from '../../../types/voicing';
import { listIntegers } from '../../../utils/numbers';
import { listSongVoicings } from '../songVoicings';
import { getSemitoneRange, transposeSong } from '../transposeSong';

const NOW = new Date('2026-01-01T00:00:00.000Z');
const isUnlockedForFree = (voicing: Voicing) => voicing.freeTier;
const isUnlockedForPro = () => true;

function applyTransposition(
  song: Song,
  semitones: number,
  isVoicingUnlocked = isUnlockedForFree,
  originalVoicingsById = FACTORY_VOICINGS_BY_ID,
) {
  const transposition = transposeSong(
    song,
    semitones,
    originalVoicingsById,
    isVoicingUnlocked,
    NOW,
  );
  const voicings = listSongVoicings(transposition.song, transposition.voicingsById);
  return { ...transposition, voicings };
}

describe('transposeSong', () => {
  it('reuses a voicing that has the new notes', () => {
    expect(applyTransposition(buildSongWithChords('C'), 2).voicings[0].id).toBe('d-major-close');
  });

  it('creates one custom voicing for notes that no voicing has', () => {
    const { newVoicings } = applyTransposition(buildSongWithChords('E E'), 3);
    expect(newVoicings).toMatchObject([{ notes: [67, 71, 74], isFactory: false }]);
  });

  it('names each chord after its new root', () => {
    const { voicings } = applyTransposition(
      buildSongWithChords('Em9 Fmaj7 C/E'),
      5,
      isUnlockedForPro,
    );
    expect(formatVoicings(voicings)).toBe('Am9 B♭maj7 F/A');
  });

  it.each([61, -61])('throws when %i semitones leave 0-127', (semitones) => {
    expect(() => applyTransposition(buildSongWithChords('C'), semitones)).toThrow(RangeError);
  });

  it('returns the same song for 0 semitones', () => {
    const song = buildSongWithChords('Cmaj7');
    expect(applyTransposition(song, 0).song).toBe(song);
  });

  it('reports a locked voicing in the original song', () => {
    expect(applyTransposition(buildSongWithChords('C/E'), 1).hasLockedVoicing).toBe(true);
  });

  it.each(listIntegers({ min: -12, max: 12 }))(
    'keeps all free triads free at %i semitones',
    (semitones) => {
      const song = buildSongWithChords(formatVoicings(FACTORY_VOICINGS.filter(isUnlockedForFree)));
      expect(applyTransposition(song, semitones).voicings.every(isUnlockedForFree)).toBe(true);
    },
  );

  it('restores every note after transposing up and then down', () => {
    fc.assert(
      fc.property(songArbitrary, fc.integer({ min: 1, max: 12 }), (song, semitones) => {
        const upTransposition = applyTransposition(song, semitones, isUnlockedForPro);
        const restored = applyTransposition(
          upTransposition.song,
          -semitones,
          isUnlockedForPro,
          upTransposition.voicingsById,
        );
        expect(restored.song).toEqual(song);
      }),
    );
  });
});

describe('getSemitoneRange', () => {
  it.each([
    { notes: [60, 64, 67], expected: { min: -12, max: 12 } },
    { notes: [117, 121, 124], expected: { min: -12, max: 3 } },
    { notes: [2, 5, 9], expected: { min: -2, max: 12 } },
  ])('is $expected for notes $notes', ({ notes, expected }) => {
    expect(getSemitoneRange([{ notes }])).toEqual(expected);
  });
});
