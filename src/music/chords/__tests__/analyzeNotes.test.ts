import * as fc from 'fast-check';

import { FACTORY_VOICINGS } from '../../../seed/factoryVoicings';
import { countCodePoints } from '../../../utils/text';
import { analyzeNotes, spellNotes } from '../analyzeNotes';

const notesArbitrary = fc.array(fc.integer({ min: 0, max: 127 }), { minLength: 1, maxLength: 8 });

describe('analyzeNotes', () => {
  it('describes a major seventh chord', () => {
    expect(analyzeNotes([46, 53, 62, 69])).toEqual({
      name: 'B♭maj7',
      root: 10,
      quality: 'major7',
      complexity: 2,
      mood: 'Dreamy',
      spacing: 'open',
      freeTier: false,
    });
  });

  it.each([
    ['C/E', [64, 67, 72]],
    ['Am/C', [60, 64, 69]],
    ['Cmaj7/E', [64, 67, 71, 72]],
    ['G7/F', [53, 55, 59, 62]],
    ['Cadd9/E', [52, 60, 62, 67]],
  ])('names the inversion %s', (name, notes) => {
    expect(analyzeNotes(notes).name).toBe(name);
  });

  it.each([
    ['F/G', [55, 65, 69, 72]],
    ['G/C', [48, 67, 71, 74]],
    ['Am/B', [59, 69, 72, 76]],
  ])('names %s as a triad over its added note, which is not free', (name, notes) => {
    expect(analyzeNotes(notes)).toMatchObject({ name, freeTier: false });
  });

  it.each([
    ['C6', [60, 64, 67, 69]],
    ['Am7', [57, 60, 64, 67]],
    ['Csus2', [60, 62, 67]],
    ['Gsus4', [55, 60, 62]],
  ])('takes the bass as the root of the ambiguous %s', (name, notes) => {
    expect(analyzeNotes(notes).name).toBe(name);
  });

  it.each([
    ['C7', [48, 58, 64]],
    ['Cmaj7', [48, 59, 64]],
    ['Dm9', [50, 60, 64, 65]],
    ['G13', [43, 53, 59, 64]],
    ['E7♯9', [52, 56, 62, 67]],
  ])('names %s without its fifth', (name, notes) => {
    expect(analyzeNotes(notes).name).toBe(name);
  });

  it.each([
    ['E/G♯', [56, 59, 64]],
    ['Fm/A♭', [56, 60, 65]],
    ['B♭m/D♭', [61, 65, 70]],
    ['C♯/F', [53, 56, 61]],
  ])('spells the bass of %s', (name, notes) => {
    expect(analyzeNotes(notes).name).toBe(name);
  });

  it.each([
    ['C4', [60]],
    ['C3 C4', [48, 60]],
    ['C E', [60, 64]],
    ['D E♭ E', [62, 63, 64]],
  ])('lists the note names %s when they form no chord', (name, notes) => {
    expect(analyzeNotes(notes)).toMatchObject({ name, quality: 'other', root: notes[0] % 12 });
  });

  it('ignores order and duplicates', () => {
    expect(analyzeNotes([72, 64, 67, 64])).toEqual(analyzeNotes([64, 67, 72]));
  });

  it.each([
    ['close', 12],
    ['open', 13],
    ['open', 23],
    ['wide', 24],
  ])('returns spacing %s for a span of %i semitones', (spacing, spanSemitones) => {
    expect(analyzeNotes([48, 48 + spanSemitones]).spacing).toBe(spacing);
  });

  it.each([
    [true, [64, 67, 72]],
    [true, [40, 57, 72, 76, 81]],
    [false, [60, 63, 66]],
    [false, [60, 64, 67, 69]],
    [false, [60, 64]],
  ])('sets freeTier to %s for %j', (freeTier, notes) => {
    expect(analyzeNotes(notes).freeTier).toBe(freeTier);
  });

  it('detects the name of every factory voicing', () => {
    const detectedNames = FACTORY_VOICINGS.map(({ notes }) => analyzeNotes(notes).name);
    expect(detectedNames).toEqual(FACTORY_VOICINGS.map(({ name }) => name));
  });

  it('returns a name of at most 40 characters', () => {
    fc.assert(
      fc.property(notesArbitrary, (notes) => countCodePoints(analyzeNotes(notes).name) <= 40),
    );
  });

  it('returns a root that is one of the notes', () => {
    fc.assert(
      fc.property(notesArbitrary, (notes) =>
        notes.some((note) => note % 12 === analyzeNotes(notes).root),
      ),
    );
  });

  it('throws when notes is empty', () => {
    expect(() => analyzeNotes([])).toThrow(RangeError);
  });
});

describe('spellNotes', () => {
  it.each([
    ['E4 G♯4 B4', [64, 68, 71]],
    ['F4 A♭4 C5', [65, 68, 72]],
    ['C4 E4 G4 B4 F♯5', [60, 64, 67, 71, 78]],
    ['C4 E4 G4 B♭4 D♯5', [60, 64, 67, 70, 75]],
    ['C4 E♭4 G♭4', [60, 63, 66]],
    ['C4 C♯4 D4', [60, 61, 62]],
    ['', []],
  ])('spells "%s"', (expectedNames, notes) => {
    expect([...spellNotes(notes).values()].join(' ')).toBe(expectedNames);
  });
});
