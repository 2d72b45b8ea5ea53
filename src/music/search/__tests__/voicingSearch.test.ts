import * as fc from 'fast-check';

import { FACTORY_VOICINGS } from '../../../seed/factoryVoicings';
import { createCustomVoicing } from '../../customVoicings';
import { formatVoicingDescription } from '../../voicingLabels';
import { filterVoicings, type VoicingFilter } from '../voicingSearch';

function buildCustomVoicing(name: string) {
  return createCustomVoicing([62, 63, 64], name, new Date(0));
}

const CUSTOM_NAMES = ['Café intro', 'Припев', '夜の和音', 'Verse A♭ 🎸', 'Dbmaj13(#11)'];
const VOICINGS = [...FACTORY_VOICINGS, ...CUSTOM_NAMES.map(buildCustomVoicing)];

function listDistinctNames(filter: VoicingFilter) {
  return [...new Set(filterVoicings(VOICINGS, filter).map(({ name }) => name))];
}

describe('filterVoicings filters', () => {
  it('returns every voicing in order for a blank query', () => {
    expect(filterVoicings(VOICINGS, { query: '  ', root: null })).toEqual(VOICINGS);
  });

  it('combines root, quality and complexity', () => {
    expect(listDistinctNames({ root: 0, quality: 'minor7', complexity: 3 })).toEqual([
      'Cm9',
      'Cm11',
    ]);
  });

  it('returns only custom voicings when isCustomOnly is set', () => {
    expect(listDistinctNames({ isCustomOnly: true })).toEqual(CUSTOM_NAMES);
  });

  it('applies the query within the filters', () => {
    expect(listDistinctNames({ query: 'dim', root: 2 })).toEqual(['Ddim', 'Ddim7']);
  });
});

describe('filterVoicings chord queries', () => {
  it.each([
    ['AM7', 'Am7'],
    ['bbmaj7', 'B♭maj7'],
    ['f#m', 'F♯m'],
    ['G♭m', 'F♯m'],
    ['A♯7', 'B♭7'],
    ['Cb', 'B'],
    ['E/Ab', 'E/G♯'],
    ['  a   minor ', 'Am'],
    ['Amin7', 'Am7'],
    ['c major', 'C'],
    ['c sharp major seven', 'C♯maj7'],
    ['E-flat minor chord', 'E♭m'],
    ['g dominant 7th', 'G7'],
    ['b half diminished', 'Bm7♭5'],
    ['d minor over f', 'Dm/F'],
    ['C6/9', 'C6add9'],
    ['C-7', 'Cm7'],
    ['CΔ7', 'Cmaj7'],
    ['C+', 'Caug'],
    ['add9', 'Cadd9'],
    ['minor seven', 'Cm7'],
  ])('lists for "%s" first %s', (query, expectedName) => {
    expect(listDistinctNames({ query })[0]).toBe(expectedName);
  });

  it('lists every factory name first for itself', () => {
    const names = FACTORY_VOICINGS.map(({ name }) => name);
    expect(names.map((query) => listDistinctNames({ query })[0])).toEqual(names);
  });

  it('lists a chord, its inversions, its extensions and then other name prefixes', () => {
    const expectedOrder = ['Am', 'Am/C', 'Am7', 'Amaj7'];
    const names = listDistinctNames({ query: 'Am' });
    expect(names.filter((name) => expectedOrder.includes(name))).toEqual(expectedOrder);
  });

  it.each(['a minor', 'minor'])('excludes major and diminished chords from "%s"', (query) => {
    const names = listDistinctNames({ query });
    expect(['Am', 'A', 'Amaj7', 'Adim'].filter((name) => names.includes(name))).toEqual(['Am']);
  });

  it('matches "b" to the roots B and then B♭ only', () => {
    const roots = filterVoicings(VOICINGS, { query: 'b' }).map(({ root }) => root);
    expect([...new Set(roots)]).toEqual([11, 10]);
  });

  it.each([
    'b flat minor seven',
    'c sharp major ninth',
    'f dominant 7',
    'Gsus4',
    'C/E',
    'dreamy f',
  ])('has results after each keystroke of "%s"', (text) => {
    const queries = Array.from(text, (_, index) => text.slice(0, index + 1));
    expect(queries.filter((query) => listDistinctNames({ query }).length === 0)).toEqual([]);
  });
});

describe('filterVoicings text queries', () => {
  it('matches a mood with a spacing', () => {
    const descriptions = filterVoicings(VOICINGS, { query: 'DREAMY open' }).map(
      formatVoicingDescription,
    );
    expect(descriptions).toEqual(Array(12).fill('Dreamy · open'));
  });

  it.each(['dreamy f', 'f dreamy'])('combines a mood with a root in "%s"', (query) => {
    expect(listDistinctNames({ query })).toEqual(['Fmaj7', 'Fmaj7/C', 'Fmaj9']);
  });

  it.each([
    ['cafe', 'Café intro'],
    ['intro CAFÉ', 'Café intro'],
    ['ПРИП', 'Припев'],
    ['和', '夜の和音'],
    ['🎸', 'Verse A♭ 🎸'],
    ['c# maj13', 'Dbmaj13(#11)'],
  ])('matches "%s" to the custom name %s', (query, expectedName) => {
    expect(listDistinctNames({ query })).toEqual([expectedName]);
  });

  it.each([
    ['happy', 'C'],
    ['scary', 'Cdim'],
    ['jazzy d', 'Dm9'],
  ])('matches the mood synonym in "%s" to %s first', (query, expectedName) => {
    expect(listDistinctNames({ query })[0]).toBe(expectedName);
  });

  it.each(['sad', 'minor'])('ignores "chords" after "%s"', (query) => {
    expect(listDistinctNames({ query: `${query} chords` })).toEqual(listDistinctNames({ query }));
  });

  it('finds a custom voicing with a free-text name by its detected symbol', () => {
    const voicing = createCustomVoicing([57, 60, 64, 67], 'Rain', new Date(0));
    expect(filterVoicings([voicing], { query: 'Am7' })).toEqual([voicing]);
  });

  it('finds a custom voicing by any name', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 20 }), (name) => {
        const voicing = buildCustomVoicing(name);
        expect(filterVoicings([voicing], { query: voicing.name })).toEqual([voicing]);
      }),
    );
  });

  it.each(['zzz', '.*', '[', '\\', 'constructor'])('returns nothing for "%s"', (query) => {
    expect(filterVoicings(VOICINGS, { query })).toEqual([]);
  });
});
