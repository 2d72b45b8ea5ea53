import type { ChordCard, Section, Song } from '../../types/song';
import type { Voicing, VoicingsById } from '../../types/voicing';

export interface CardLocation {
  section: Section;
  card: ChordCard;
  cardIndex: number;
}

/** Returns null for a rest. Throws when `voicingsById` lacks the card's voicing. */
export function getCardVoicing(card: ChordCard, voicingsById: VoicingsById): Voicing | null {
  if (card.voicingId === null) return null;
  const voicing = voicingsById.get(card.voicingId);
  if (!voicing) throw new RangeError(`Unknown voicingId "${card.voicingId}" on card ${card.id}`);
  return voicing;
}

export function listSongCards({ sections }: Pick<Song, 'sections'>): ChordCard[] {
  return sections.flatMap(({ cards }) => cards);
}

export function getSectionIndex(song: Song, sectionId: string): number {
  const sectionIndex = song.sections.findIndex((section) => section.id === sectionId);
  if (sectionIndex < 0) throw new RangeError(`Unknown sectionId "${sectionId}" in song ${song.id}`);
  return sectionIndex;
}

/** The cards that play before `cardIndex` of a section, which defaults to the section's end. */
export function listCardsBefore(song: Song, sectionId: string, cardIndex?: number): ChordCard[] {
  const sectionIndex = getSectionIndex(song, sectionId);
  const earlierCards = listSongCards({ sections: song.sections.slice(0, sectionIndex) });
  return earlierCards.concat(song.sections[sectionIndex].cards.slice(0, cardIndex));
}

export function findCardLocation(song: Song, cardId: string): CardLocation | null {
  for (const section of song.sections) {
    const cardIndex = section.cards.findIndex((card) => card.id === cardId);
    if (cardIndex >= 0) return { section, card: section.cards[cardIndex], cardIndex };
  }
  return null;
}

/** False when the song has no cards or only rests. */
export function hasChords({ sections }: Pick<Song, 'sections'>): boolean {
  return sections.some(({ cards }) => cards.some((card) => card.voicingId !== null));
}
