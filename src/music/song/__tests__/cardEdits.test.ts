import {
  buildCard,
  buildSection,
  buildSong,
  buildSongWithCards,
} from '../../../../test/support/songBuilders';
import { FACTORY_VOICINGS_BY_ID } from '../../../seed/factoryVoicings';
import type { ChordCard, Song } from '../../../types/song';
import {
  addCards,
  duplicateCard,
  moveCard,
  removeCard,
  removeCardsWithMissingVoicings,
  updateCard,
} from '../cardEdits';
import { SongLimitError } from '../songLimits';
import { DEFAULT_CARD_SETTINGS } from '../songRecords';

const REST = { voicingId: null };
const firstCard = buildCard({ id: 'first' });
const secondCard = buildCard({ id: 'second', feelMode: 'Arp', velocity: 50 });
const song = buildSong({
  timeSigNum: 3,
  sections: [
    buildSection({ id: 'intro', cards: [] }),
    buildSection({ id: 'verse', cards: [firstCard, secondCard] }),
    buildSection({ id: 'chorus', cards: [] }),
  ],
});

function inheritSettings(previousCard: ChordCard | null) {
  const { feelMode, strumFeelId, velocity } = previousCard ?? DEFAULT_CARD_SETTINGS;
  return { feelMode, strumFeelId, velocity };
}

function listCards({ sections }: Song) {
  return sections.flatMap((section) => section.cards);
}

describe('addCards', () => {
  it('appends cards that last one bar unless beats is given', () => {
    const editedSong = addCards(song, 'verse', [REST, { ...REST, beats: 7 }], inheritSettings);
    expect(listCards(editedSong).map((card) => card.beats)).toEqual([4, 4, 3, 7]);
  });

  it('inherits from the last card of an earlier section', () => {
    const { cards } = addCards(song, 'chorus', [REST], inheritSettings).sections[2];
    expect(cards).toMatchObject([{ feelMode: 'Arp', velocity: 50 }]);
  });

  it('does not inherit from a later section', () => {
    const { cards } = addCards(song, 'intro', [REST], inheritSettings).sections[0];
    expect(cards).toMatchObject([{ feelMode: 'Strum', strumFeelId: 'up', velocity: 90 }]);
  });

  it('accepts card 2,000 and rejects card 2,001', () => {
    const fullSong = addCards(song, 'intro', Array(1998).fill(REST), inheritSettings);
    expect(() => addCards(fullSong, 'chorus', [REST], inheritSettings)).toThrow(SongLimitError);
  });
});

describe('updateCard', () => {
  it('turns a card into a rest', () => {
    expect(listCards(updateCard(song, 'first', REST))[0]).toEqual({ ...firstCard, ...REST });
  });

  it('keeps the identity of other cards', () => {
    expect(listCards(updateCard(song, 'first', { beats: 1 }))[1]).toBe(secondCard);
  });

  it.each([
    { beats: 0 },
    { beats: 17 },
    { velocity: 0 },
    { velocity: 128 },
    { strumFeelId: 'unknown' },
  ])('rejects %j', (changes) => {
    expect(() => updateCard(song, 'first', changes)).toThrow(RangeError);
  });

  it('rejects an unknown cardId', () => {
    expect(() => updateCard(song, 'unknown', REST)).toThrow(RangeError);
  });
});

describe('card order', () => {
  it('inserts a duplicate with a new ID after the original', () => {
    const expectedCopy = { ...firstCard, id: expect.not.stringMatching('first') };
    expect(listCards(duplicateCard(song, 'first'))).toEqual([firstCard, expectedCopy, secondCard]);
  });

  it('moves a card', () => {
    expect(listCards(moveCard(song, 'second', 0))).toEqual([secondCard, firstCard]);
  });

  it('removes a card', () => {
    expect(listCards(removeCard(song, 'first'))).toEqual([secondCard]);
  });
});

describe('removeCardsWithMissingVoicings', () => {
  it('keeps only rests and cards whose voicing exists', () => {
    const snapshot = buildSongWithCards([{ voicingId: 'deleted' }, REST, {}]);
    const cards = listCards(removeCardsWithMissingVoicings(snapshot, FACTORY_VOICINGS_BY_ID));
    expect(cards.map((card) => card.voicingId)).toEqual([null, 'c-major-close']);
  });
});

it.each([
  ['addCards', () => addCards(song, 'verse', [], inheritSettings)],
  ['updateCard', () => updateCard(song, 'first', { beats: 4 })],
  ['moveCard', () => moveCard(song, 'first', 0)],
  ['removeCard', () => removeCard(song, 'unknown')],
  [
    'removeCardsWithMissingVoicings',
    () => removeCardsWithMissingVoicings(song, FACTORY_VOICINGS_BY_ID),
  ],
])('%s returns the same song for a no-op', (_name, applyEdit) => {
  expect(applyEdit()).toBe(song);
});
