import * as fc from 'fast-check';

import {
  buildSongWithChords,
  formatVoicings,
  parseVoicings,
} from '../../../test/support/chordSymbols';
import { songArbitrary } from '../../../test/support/songArbitrary';
import { buildSongWithCards } from '../../../test/support/songBuilders';
import { FACTORY_VOICINGS, FACTORY_VOICINGS_BY_ID } from '../../seed/factoryVoicings';
import type { Song } from '../../types/song';
import type { Voicing } from '../../types/voicing';
import { suggestPaletteVoicings, suggestSongVoicings } from '../chordSuggestions';
import { createHarmony } from '../song/songHarmony';
import { listSongVoicings } from '../song/songVoicings';

const isUnlockedForFree = (voicing: Voicing) => voicing.freeTier;
const isUnlockedForPro = () => true;

function suggestAtEnd(song: Song, isVoicingUnlocked = isUnlockedForFree) {
  const voicings = listSongVoicings(song, FACTORY_VOICINGS_BY_ID);
  return suggestSongVoicings(createHarmony(voicings), voicings.length, isVoicingUnlocked);
}

function suggestOnRoot(chordNames: string, root: number): Voicing | undefined {
  const { voicings } = suggestAtEnd(buildSongWithChords(chordNames), isUnlockedForPro);
  return voicings.find((voicing) => voicing.root === root);
}

describe('suggestSongVoicings', () => {
  it('offers the common chords of C major for an empty song', () => {
    expect(formatVoicings(suggestAtEnd(buildSongWithCards([])).voicings)).toBe('C F G Am Dm');
  });

  it('offers the other chords of the key', () => {
    const { voicings } = suggestAtEnd(buildSongWithChords('G C D'));
    expect(voicings.map(({ name }) => name).sort()).toEqual(['Am', 'Bm', 'C', 'Em', 'G']);
  });

  it('offers a new chord when the song uses the whole key', () => {
    const chordNames = 'C Dm Em F G Am';
    const { voicings } = suggestAtEnd(buildSongWithChords(chordNames));
    expect(voicings.filter((voicing) => !parseVoicings(chordNames).includes(voicing))).toHaveLength(
      1,
    );
  });

  it('offers no inversion when the song has none', () => {
    const { voicings } = suggestAtEnd(buildSongWithChords('Am F C G'), isUnlockedForPro);
    expect(formatVoicings(voicings)).toBe('Am F C Em Dm');
  });

  it('uses the root-position voicing nearest to the previous chord', () => {
    const song = buildSongWithCards([{ voicingId: 'c-major-open' }]);
    const { voicings } = suggestAtEnd(song, isUnlockedForPro);
    expect(voicings.map(({ id }) => id)).toContain('d-minor-open');
  });

  it('uses the nearest inversion when the song uses inversions', () => {
    expect(suggestOnRoot('C F/A C', 5)?.notes).toEqual([60, 65, 69]);
  });

  it('takes sevenths from the scale when the song uses sevenths', () => {
    expect(suggestOnRoot('Dm7 G7', 0)?.quality).toBe('major7');
  });

  it('keeps the seventh that the song already has on a root', () => {
    expect(suggestOnRoot('C7 F7 C7 G7', 5)?.quality).toBe('dominant7');
  });

  it('returns the last of the previous chords as previousVoicing', () => {
    const harmony = createHarmony(parseVoicings('C Am F G'));
    expect(suggestSongVoicings(harmony, 2, isUnlockedForFree).previousVoicing?.name).toBe('Am');
  });

  it('continues from the first previousChordCount chords', () => {
    const harmony = createHarmony(parseVoicings('C Am F G C Am F G'));
    expect(suggestSongVoicings(harmony, 6, isUnlockedForFree).voicings[0].name).toBe('F');
  });

  it('offers a free user five distinct unlocked voicings for any song', () => {
    fc.assert(
      fc.property(songArbitrary, (song) => {
        const distinctVoicings = Array.from(new Set(suggestAtEnd(song).voicings));
        expect(distinctVoicings.map(isUnlockedForFree)).toEqual([true, true, true, true, true]);
      }),
    );
  });
});

describe('suggestPaletteVoicings', () => {
  it('starts with the chords of the key that no pad has', () => {
    const voicings = suggestPaletteVoicings(parseVoicings('C G Am F'), isUnlockedForFree);
    expect(formatVoicings(voicings.slice(0, 2))).toBe('Dm Em');
  });

  it('offers B♭ when the pads hold every triad of C major', () => {
    const voicings = suggestPaletteVoicings(parseVoicings('C G Am F Dm Em'), isUnlockedForFree);
    expect(voicings.map(({ name }) => name)).toContain('B♭');
  });

  it('offers the same chords whichever pad is last', () => {
    expect(suggestPaletteVoicings(parseVoicings('C G Am F Dm Em'), isUnlockedForFree)).toEqual(
      suggestPaletteVoicings(parseVoicings('C Em Dm F Am G'), isUnlockedForFree),
    );
  });

  it('offers the common chords of C major for an empty palette', () => {
    expect(formatVoicings(suggestPaletteVoicings([], isUnlockedForFree))).toBe('C F G Am Dm');
  });

  it('offers a free user five unlocked voicings for any palette', () => {
    fc.assert(
      fc.property(
        fc.array(fc.constantFrom(...FACTORY_VOICINGS), { maxLength: 16 }),
        (padVoicings) => {
          const voicings = suggestPaletteVoicings(padVoicings, isUnlockedForFree);
          expect(voicings.map(isUnlockedForFree)).toEqual([true, true, true, true, true]);
        },
      ),
    );
  });
});
