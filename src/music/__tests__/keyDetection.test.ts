import { formatVoicings, parseVoicings } from '../../../test/support/chordSymbols';
import { createCustomVoicing } from '../customVoicings';
import { createKeyFitPredicate, detectKey, formatKeyName } from '../keyDetection';

function filterFittingChords(usedNames: string, candidateNames: string): string {
  return formatVoicings(
    parseVoicings(candidateNames).filter(createKeyFitPredicate(parseVoicings(usedNames))),
  );
}

function buildSingleNotes(notes: number[]) {
  return notes.map((note) => createCustomVoicing([note], '', new Date(0)));
}

describe('detectKey', () => {
  it.each([
    ['C G Am F', 'C major'],
    ['Am Dm E Am', 'A minor'],
    ['Fm7 B♭7 E♭maj7', 'E♭ major'],
    ['G A D Bm G A D', 'D major'],
    ['F♯m', 'F♯ minor'],
  ])('reads %s as %s', (chordNames, expectedName) => {
    const key = detectKey(parseVoicings(chordNames));
    expect(key && formatKeyName(key)).toBe(expectedName);
  });

  it('ignores single notes when there are chords', () => {
    const voicings = [...buildSingleNotes([62, 69, 62, 69, 62, 69, 62]), ...parseVoicings('G Em')];
    expect(detectKey(voicings)?.tonic).toBe(7);
  });

  it('uses single notes when there are no chords', () => {
    expect(detectKey(buildSingleNotes([62, 69, 62]))?.tonic).toBe(2);
  });

  it('returns null when there are no voicings', () => {
    expect(detectKey([])).toBeNull();
  });
});

describe('createKeyFitPredicate', () => {
  it('accepts only the chords of the scale', () => {
    expect(filterFittingChords('C G Am F', 'Dm D Fmaj7 F7 Bdim C♯')).toBe('Dm Fmaj7 Bdim');
  });

  it('accepts the major dominant of a minor key', () => {
    expect(filterFittingChords('Am Dm Am', 'E E7 Emaj7')).toBe('E E7');
  });

  it('accepts an inversion of a used chord outside the scale', () => {
    expect(filterFittingChords('C G F Fm C', 'Fm/C Cm')).toBe('Fm/C');
  });

  it('follows the chords into a modal scale', () => {
    expect(filterFittingChords('Dm G Dm G', 'Em B♭')).toBe('Em');
  });

  it('accepts any voicing when none is used', () => {
    expect(parseVoicings('C F♯7♯9').every(createKeyFitPredicate([]))).toBe(true);
  });
});
