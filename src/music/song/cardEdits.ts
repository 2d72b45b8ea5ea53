import { editSection } from './sectionEdits';
import { type CardLocation, findCardLocation, listCardsBefore, listSongCards } from './songQueries';
import { applyCardChanges, type CardChanges, type CardSettings, createCard } from './songRecords';
import type { ChordCard, Song } from '../../types/song';
import type { VoicingsById } from '../../types/voicing';
import { filterItems, mapItems, mergeChanges, moveItem } from '../../utils/immutable';

type NewCardFields = CardChanges & Pick<ChordCard, 'voicingId'>;

/**
 * Appends cards to a section. Unless `newCards` says otherwise, each lasts one bar and has the
 * settings that `getSettings` derives from the card that plays before them, in any section.
 */
export function addCards(
  song: Song,
  sectionId: string,
  newCards: readonly NewCardFields[],
  getSettings: (previousCard: ChordCard | null) => CardSettings,
): Song {
  if (newCards.length === 0) return song;
  const previousCard = listCardsBefore(song, sectionId).at(-1) ?? null;
  const defaults = { beats: song.timeSigNum, ...getSettings(previousCard) };
  const addedCards = newCards.map((fields) => createCard({ ...defaults, ...fields }));
  return editSection(song, sectionId, ({ cards }) => ({ cards: [...cards, ...addedCards] }));
}

export function updateCard(song: Song, cardId: string, changes: CardChanges): Song {
  const { section } = getCardLocation(song, cardId);
  return editSection(song, section.id, ({ cards }) => ({
    cards: mapItems(cards, (card) => (card.id === cardId ? applyCardChanges(card, changes) : card)),
  }));
}

/** The copy follows the original. */
export function duplicateCard(song: Song, cardId: string): Song {
  const { section, card, cardIndex } = getCardLocation(song, cardId);
  return editSection(song, section.id, ({ cards }) => ({
    cards: [...cards.slice(0, cardIndex + 1), createCard(card), ...cards.slice(cardIndex + 1)],
  }));
}

export function moveCard(song: Song, cardId: string, toIndex: number): Song {
  const { section, cardIndex } = getCardLocation(song, cardId);
  return editSection(song, section.id, ({ cards }) => ({
    cards: moveItem(cards, cardIndex, toIndex),
  }));
}

/** Idempotent: an unknown `cardId` changes nothing. */
export function removeCard(song: Song, cardId: string): Song {
  return filterCards(song, (card) => card.id !== cardId);
}

/** Keeps an undo snapshot from restoring a card whose custom voicing has been deleted. */
export function removeCardsWithMissingVoicings(song: Song, voicingsById: VoicingsById): Song {
  return filterCards(song, (card) => hasKnownVoicing(card, voicingsById));
}

/** False when `removeCardsWithMissingVoicings` would remove a card that `song` still has. */
export function canRestoreSnapshot(
  song: Song,
  snapshot: Song,
  voicingsById: VoicingsById,
): boolean {
  const invalidCards = listSongCards(snapshot).filter(
    (card) => !hasKnownVoicing(card, voicingsById),
  );
  if (invalidCards.length === 0) return true;
  const cardIds = new Set(listSongCards(song).map(({ id }) => id));
  return !invalidCards.some(({ id }) => cardIds.has(id));
}

function hasKnownVoicing({ voicingId }: ChordCard, voicingsById: VoicingsById): boolean {
  return voicingId === null || voicingsById.has(voicingId);
}

/** Unchanged records keep their identity. */
export function mapSongCards(song: Song, transform: (card: ChordCard) => ChordCard): Song {
  const sections = mapItems(song.sections, (section) =>
    mergeChanges(section, { cards: mapItems(section.cards, transform) }),
  );
  return mergeChanges(song, { sections });
}

function filterCards(song: Song, predicate: (card: ChordCard) => boolean): Song {
  const sections = mapItems(song.sections, (section) =>
    mergeChanges(section, { cards: filterItems(section.cards, predicate) }),
  );
  return mergeChanges(song, { sections });
}

function getCardLocation(song: Song, cardId: string): CardLocation {
  const location = findCardLocation(song, cardId);
  if (!location) throw new RangeError(`Unknown cardId "${cardId}" in song ${song.id}`);
  return location;
}
