import * as fc from 'fast-check';

import { parseVoicings } from '../../../test/support/chordSymbols';
import { reduceToTriads } from '../chords/voicingTriads';
import { suggestNextChords, type Triad } from '../suggestions';

const triadArbitrary: fc.Arbitrary<Triad> = fc.record({
  root: fc.nat(11),
  quality: fc.constantFrom('major', 'minor'),
});
const progressionArbitrary = fc.array(triadArbitrary, { minLength: 1, maxLength: 40 });

function parseTriads(chordNames: string): Triad[] {
  return reduceToTriads(parseVoicings(chordNames));
}

describe('suggestNextChords', () => {
  it('starts in C major when there is no previous chord', () => {
    expect(suggestNextChords([], 3)).toEqual(parseTriads('C F G'));
  });

  it('follows a single major chord with its IV and V', () => {
    expect(suggestNextChords(parseTriads('E'), 2)).toEqual(parseTriads('A B'));
  });

  it('resolves ii-V to the first chord', () => {
    expect(suggestNextChords(parseTriads('E♭ Cm Fm B♭'), 1)).toEqual(parseTriads('E♭'));
  });

  it('offers the continuation of a repeated pattern that belongs to no key', () => {
    const previousChords = parseTriads('C F♯m B♭ E C F♯m B♭ E C');
    expect(suggestNextChords(previousChords, 3)).toContainEqual({ root: 6, quality: 'minor' });
  });

  it('continues a pattern after a key change', () => {
    const previousChords = parseTriads('C Am Dm G C Am Dm G C♯ B♭m E♭m');
    expect(suggestNextChords(previousChords, 1)).toEqual(parseTriads('A♭'));
  });

  it('continues a loop of 2,000 chords', () => {
    const previousChords = Array(500).fill(parseTriads('C G Am F')).flat();
    expect(suggestNextChords(previousChords, 1)).toEqual(parseTriads('C'));
  });

  it('ignores consecutive repeats', () => {
    expect(suggestNextChords(parseTriads('C C C Am Am'), 5)).toEqual(
      suggestNextChords(parseTriads('C Am'), 5),
    );
  });

  it.each([0, -1])('returns nothing when suggestionCount is %i', (suggestionCount) => {
    expect(suggestNextChords(parseTriads('C'), suggestionCount)).toEqual([]);
  });

  it('never suggests the last chord', () => {
    fc.assert(
      fc.property(progressionArbitrary, (previousChords) => {
        expect(suggestNextChords(previousChords, 24)).not.toContainEqual(previousChords.at(-1));
      }),
    );
  });
});

describe('reduceToTriads', () => {
  it.each([
    ['extensions', 'Cmaj9 Am11 E7♯9', 'C Am E'],
    ['diminished chords to their dominant', 'Bdim', 'G'],
    ['power chords with the thirds that the other chords imply', 'A5 F5 C5', 'Am F C'],
  ])('reduces %s', (_, chordNames, expectedNames) => {
    const expectedTriads = parseVoicings(expectedNames).map(({ root, quality }) => ({
      root,
      quality,
    }));
    expect(parseTriads(chordNames)).toEqual(expectedTriads);
  });
});
