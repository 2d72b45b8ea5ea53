import {
  buildCard,
  buildSection,
  buildSong,
  buildSongWithCards,
} from '../../../../test/support/songBuilders';
import type { Song } from '../../../types/song';
import {
  addSection,
  applyFeelToSection,
  duplicateSection,
  fillLastBar,
  moveSection,
  removeSection,
  renameSection,
  restoreSection,
  updateSection,
} from '../sectionEdits';
import { SongLimitError } from '../songLimits';

const song = buildSong({
  sections: [
    buildSection({ id: 'verse', cards: [buildCard(), buildCard({ velocity: 50 })] }),
    buildSection({ id: 'chorus', kind: 'Chorus' }),
  ],
});

function listLabels({ sections }: Song) {
  return sections.map((section) => section.label);
}

describe('addSection', () => {
  it('numbers a repeated kind', () => {
    expect(listLabels(addSection(song, 'Chorus'))).toEqual(['A', 'Chorus', 'Chorus 2']);
  });

  it('accepts section 100 and rejects section 101', () => {
    const sections = Array.from({ length: 99 }, () => buildSection());
    const fullSong = addSection(buildSong({ sections }), 'B');
    expect(() => addSection(fullSong, 'B')).toThrow(SongLimitError);
  });
});

describe('duplicateSection', () => {
  it('inserts a numbered copy after the original', () => {
    expect(listLabels(duplicateSection(song, 'verse'))).toEqual(['A', 'A 2', 'Chorus']);
  });

  it('gives the copied cards new IDs', () => {
    const [original, copy] = duplicateSection(song, 'verse').sections;
    expect(copy.cards[0].id).not.toBe(original.cards[0].id);
  });

  it('rejects a copy that exceeds the card limit', () => {
    const longSong = buildSongWithCards(Array(1001).fill({}), {}, { id: 'verse' });
    expect(() => duplicateSection(longSong, 'verse')).toThrow(SongLimitError);
  });
});

describe('section order', () => {
  it('removes a section', () => {
    expect(listLabels(removeSection(song, 'verse'))).toEqual(['Chorus']);
  });

  it('moves a section', () => {
    expect(listLabels(moveSection(song, 'verse', 1))).toEqual(['Chorus', 'A']);
  });

  it.each([-1, 2, 0.5])('rejects toIndex %d', (toIndex) => {
    expect(() => moveSection(song, 'verse', toIndex)).toThrow(RangeError);
  });
});

describe('section fields', () => {
  it('trims the label', () => {
    expect(listLabels(renameSection(song, 'verse', ' Intro '))).toEqual(['Intro', 'Chorus']);
  });

  it('changes only the given fields', () => {
    const changes = { drumPresetId: 'pop', bassEnabled: true };
    const [section] = updateSection(song, 'verse', changes).sections;
    expect(section).toStrictEqual({ ...song.sections[0], ...changes });
  });

  it('clears the lyrics', () => {
    const songWithLyrics = buildSongWithCards([], {}, { id: 'verse', lyrics: 'La la' });
    expect(updateSection(songWithLyrics, 'verse', { lyrics: '' }).sections[0].lyrics).toBe('');
  });

  it('keeps the identity of other sections', () => {
    expect(updateSection(song, 'verse', { lyrics: 'La' }).sections[1]).toBe(song.sections[1]);
  });

  it.each([
    ['a 25-character label', () => renameSection(song, 'verse', 'x'.repeat(25))],
    [
      '2,001 characters of lyrics',
      () => updateSection(song, 'verse', { lyrics: 'x'.repeat(2001) }),
    ],
    ['an unknown drumPresetId', () => updateSection(song, 'verse', { drumPresetId: 'unknown' })],
    ['an unknown sectionId', () => renameSection(song, 'unknown', 'Intro')],
  ])('rejects %s', (_description, applyEdit) => {
    expect(applyEdit).toThrow(RangeError);
  });
});

describe('fillLastBar', () => {
  it.each([
    ['extends the last card', [4, 1], [4, 4]],
    ['repeats a last card that would exceed 16 beats', [1, 16], [1, 16, 3]],
  ])('%s', (_description, cardBeats, expectedBeats) => {
    const shortSong = buildSongWithCards(cardBeats.map((beats) => ({ beats })));
    const { cards } = fillLastBar(shortSong, shortSong.sections[0].id).sections[0];
    expect(cards.map((card) => card.beats)).toEqual(expectedBeats);
  });
});

describe('applyFeelToSection', () => {
  it('copies only the feel mode and strum feel to every card', () => {
    const feel = { feelMode: 'Gate', strumFeelId: 'harp' } as const;
    const { cards } = applyFeelToSection(song, 'verse', buildCard(feel)).sections[0];
    expect(cards).toEqual(song.sections[0].cards.map((card) => ({ ...card, ...feel })));
  });
});

it.each([
  ['removeSection', () => removeSection(song, 'unknown')],
  ['moveSection', () => moveSection(song, 'verse', 0)],
  ['renameSection', () => renameSection(song, 'verse', 'A')],
  ['updateSection', () => updateSection(song, 'verse', { drumPresetId: null })],
  ['fillLastBar', () => fillLastBar(song, 'verse')],
  ['applyFeelToSection', () => applyFeelToSection(song, 'verse', buildCard())],
])('%s returns the same song for a no-op', (_name, applyEdit) => {
  expect(applyEdit()).toBe(song);
});

describe('restoreSection', () => {
  it('changes nothing when an undo has already restored the section', () => {
    expect(restoreSection(song, song.sections[0], 0)).toBe(song);
  });
});
