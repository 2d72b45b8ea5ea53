import * as fc from 'fast-check';

import { buildSongWithChords } from '../../../../test/support/chordSymbols';
import { songArbitrary } from '../../../../test/support/songArbitrary';
import { buildSongWithCards } from '../../../../test/support/songBuilders';
import { FACTORY_VOICINGS, FACTORY_VOICINGS_BY_ID } from '../../../seed/factoryVoicings';
import type { Song } from '../../../types/song';
import type { Voicing } from '../../../types/voicing';
import { listChordVoicings } from '../../chords/libraryChords';
import { getNoteMovement } from '../../chords/noteMovement';
import { optimizeVoiceLeading } from '../optimizeVoiceLeading';
import { listSongVoicings } from '../songVoicings';

function listOptimizedVoicings(song: Song): Voicing[] {
  return listSongVoicings(
    optimizeVoiceLeading(song, FACTORY_VOICINGS_BY_ID),
    FACTORY_VOICINGS_BY_ID,
  );
}

function getTotalMovement(voicings: Voicing[]): number {
  return voicings
    .slice(1)
    .reduce((sum, { notes }, index) => sum + getNoteMovement(voicings[index].notes, notes), 0);
}

function listPitchClasses(voicings: Voicing[]): Set<number>[] {
  return voicings.map(({ notes }) => new Set(notes.map((note) => note % 12)));
}

function listAllSequences([firstVoicing, ...otherVoicings]: Voicing[]): Voicing[][] {
  if (!firstVoicing) return [[]];
  return listChordVoicings(firstVoicing.root, firstVoicing.notes).flatMap((candidate) =>
    listAllSequences(otherVoicings).map((sequence) => [candidate, ...sequence]),
  );
}

describe('getNoteMovement', () => {
  it('sums the movement of each voice', () => {
    expect(getNoteMovement([60, 64, 67], [60, 65, 69])).toBe(3);
  });

  it('splits the nearest voice when the next chord has more notes', () => {
    expect(getNoteMovement([60, 64, 67], [60, 64, 67, 71])).toBe(4);
  });

  it('merges the nearest voices when the next chord has fewer notes', () => {
    expect(getNoteMovement([48, 60, 64, 67], [60, 64, 67])).toBe(12);
  });
});

describe('optimizeVoiceLeading', () => {
  it('inverts C to share its lowest note with G', () => {
    expect(listOptimizedVoicings(buildSongWithChords('C G Am')).map(({ notes }) => notes)).toEqual([
      [55, 60, 64],
      [55, 59, 62],
      [57, 60, 64],
    ]);
  });

  it("keeps each chord's pitch classes", () => {
    fc.assert(
      fc.property(songArbitrary, (song) => {
        const originalVoicings = listSongVoicings(song, FACTORY_VOICINGS_BY_ID);
        expect(listPitchClasses(listOptimizedVoicings(song))).toEqual(
          listPitchClasses(originalVoicings),
        );
      }),
    );
  });

  it('never increases the total movement', () => {
    fc.assert(
      fc.property(songArbitrary, (song) => {
        const originalMovement = getTotalMovement(listSongVoicings(song, FACTORY_VOICINGS_BY_ID));
        expect(getTotalMovement(listOptimizedVoicings(song))).toBeLessThanOrEqual(originalMovement);
      }),
    );
  });

  it('matches the minimum of an exhaustive search', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...FACTORY_VOICINGS), { maxLength: 4 }), (voicings) => {
        const song = buildSongWithCards(voicings.map(({ id }) => ({ voicingId: id })));
        const expectedMovement = Math.min(...listAllSequences(voicings).map(getTotalMovement));
        expect(getTotalMovement(listOptimizedVoicings(song))).toBe(expectedMovement);
      }),
    );
  });

  it('returns an already optimal song itself', () => {
    fc.assert(
      fc.property(songArbitrary, (song) => {
        const optimizedSong = optimizeVoiceLeading(song, FACTORY_VOICINGS_BY_ID);
        expect(optimizeVoiceLeading(optimizedSong, FACTORY_VOICINGS_BY_ID)).toBe(optimizedSong);
      }),
    );
  });
});
