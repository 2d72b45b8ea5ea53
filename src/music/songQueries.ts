import type { ChordCard, Section, Song } from '../types/song';
import type { Voicing, VoicingsById } from '../types/voicing';

/** Returns null for a rest. Throws when `voicingsById` lacks the card's voicing. */
export function getCardVoicing(card: ChordCard, voicingsById: VoicingsById): Voicing | null {
  if (card.voicingId === null) return null;
  const voicing = voicingsById.get(card.voicingId);
  if (!voicing) throw new RangeError(`Unknown voicingId "${card.voicingId}" on card ${card.id}`);
  return voicing;
}

export function findCardSection(song: Song, cardId: string): Section | null {
  return song.sections.find(({ cards }) => cards.some((card) => card.id === cardId)) ?? null;
}

/** False when the song has no cards or only rests. */
export function hasChords(song: Song): boolean {
  return song.sections.some(({ cards }) => cards.some((card) => card.voicingId !== null));
}
