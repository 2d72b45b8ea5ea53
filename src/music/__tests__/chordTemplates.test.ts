import { formatVoicings, parseVoicings } from '../../../test/support/chordSymbols';
import { listPaletteTemplates, listProgressionTemplates } from '../chordTemplates';
import { detectKey } from '../keyDetection';
import { PITCH_CLASSES } from '../notes';

describe.each([
  { kind: 'palette', templates: listPaletteTemplates(), minCount: 8 },
  { kind: 'progression', templates: listProgressionTemplates(null), minCount: 12 },
])('$kind templates', ({ templates, minCount }) => {
  it(`number at least ${minCount}`, () => {
    expect(templates.length).toBeGreaterThanOrEqual(minCount);
  });

  it('have unique IDs', () => {
    expect(new Set(templates.map(({ id }) => id)).size).toBe(templates.length);
  });

  it('are free in the first half of the list', () => {
    const firstHalf = templates.slice(0, Math.ceil(templates.length / 2));
    expect(firstHalf.filter((template) => !template.freeTier)).toEqual([]);
  });
});

describe('listPaletteTemplates', () => {
  const [firstTemplate, ...otherTemplates] = listPaletteTemplates();

  it('starts with the six major and minor triads of one key', () => {
    expect(formatVoicings(firstTemplate.voicings)).toBe('C G Am F Dm Em');
  });

  it.each(otherTemplates)('gives $name eight distinct voicings', ({ voicings }) => {
    expect(new Set(voicings).size).toBe(8);
  });
});

describe('listProgressionTemplates', () => {
  it.each([
    ['D G A', 'D A Bm G'],
    ['Em Am Em', 'G D Em C'],
  ])('moves I-V-vi-IV to the scale of %s', (songChordNames, expectedNames) => {
    const [template] = listProgressionTemplates(detectKey(parseVoicings(songChordNames)));
    expect(formatVoicings(template.voicings)).toBe(expectedNames);
  });

  it.each(PITCH_CLASSES)('keeps the same templates free on tonic %i', (tonic) => {
    const templates = listProgressionTemplates({ tonic, mode: 'major', scaleRoot: tonic });
    expect(templates.map(({ freeTier }) => freeTier)).toEqual(
      listProgressionTemplates(null).map(({ freeTier }) => freeTier),
    );
  });
});
