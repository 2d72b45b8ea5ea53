import { mapSongCards } from './cardEdits';
import { getCardVoicing, listCardsBefore, listSongCards } from './songQueries';
import type { Song } from '../../types/song';
import type { Voicing, VoicingsById } from '../../types/voicing';
import { mergeChanges } from '../../utils/immutable';

export interface CardPosition {
  sectionId: string;
  /** The index of a card, or `cards.length` for the end of the section. */
  cardIndex: number;
}

/** Returns one voicing per card in playing order, skipping rests. */
export function listSongVoicings(song: Song, voicingsById: VoicingsById): Voicing[] {
  return listSongCards(song)
    .map((card) => getCardVoicing(card, voicingsById))
    .filter((voicing) => voicing !== null);
}

/** The number of entries of `listSongVoicings` that play before a position. */
export function countChordsBefore(song: Song, { sectionId, cardIndex }: CardPosition): number {
  return listCardsBefore(song, sectionId, cardIndex).filter(({ voicingId }) => voicingId !== null)
    .length;
}

/** `voicingIds` is parallel to `listSongVoicings`. Unchanged records keep their identity. */
export function replaceSongVoicings(song: Song, voicingIds: readonly string[]): Song {
  let voicingIndex = 0;
  return mapSongCards(song, (card) =>
    card.voicingId === null ? card : mergeChanges(card, { voicingId: voicingIds[voicingIndex++] }),
  );
}
